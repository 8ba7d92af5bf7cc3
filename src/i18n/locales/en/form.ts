export const form = {
  phaseCount: 'System',
  singlePhase: 'Single-phase',
  threePhase: 'Three-phase',
  voltage: 'Voltage',
  lineVoltage: 'Voltage, line to line',
  current: 'Current',
  powerFactor: 'Power factor',
  activePower: 'Active power',
  apparentPower: 'Apparent power',
  reactivePower: 'Reactive power',
  solveFor: 'Solve for',
  conversionStep: '{{label}}: {{fromUnit}}\u00A0to\u00A0{{toUnit}}',
  lineVoltageSuggestion: '{{voltage}} is usually line to neutral.',
  useValue: 'Use {{value}}',
  warnings: {
    lineToNeutralVoltage: {
      title: '{{voltage}} is usually line to neutral',
      body: 'Three-phase formulas need the line-to-line voltage. If {{voltage}} was measured to neutral, this result is off by a factor of √3 or more. Enter {{lineVoltage}} and calculate again.',
    },
  },
};
