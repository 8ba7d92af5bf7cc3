export const threePhasePower = {
  name: 'Three-phase power',
  summary: 'Power, current or voltage',
  power: 'Power',
  caption: '{{system}}\u00A0· {{voltage}}\u00A0· PF\u00A0{{powerFactor}}',
  assumptions: {
    balancedLoad: 'The three phases carry equal current, and the voltage is line to line.',
    singlePhaseLoad: 'The load is single-phase, and the voltage is the one across it.',
    sinusoidal:
      'Voltage and current are steady and sinusoidal. Power is electrical input, not motor shaft output.',
  },
};
