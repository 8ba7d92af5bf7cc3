import type { threePhasePower as source } from '../en/threePhasePower';

export const threePhasePower: typeof source = {
  name: 'Potencia trifásica',
  summary: 'Potencia, corriente o tensión',
  power: 'Potencia',
  caption: '{{system}}\u00A0· {{voltage}}\u00A0· FP\u00A0{{powerFactor}}',
  assumptions: {
    balancedLoad: 'Las tres fases llevan la misma corriente y la tensión es entre fases.',
    singlePhaseLoad: 'La carga es monofásica y la tensión es la de sus bornes.',
    sinusoidal:
      'La tensión y la corriente son senoidales y estables. La potencia es la eléctrica absorbida, no la del eje del motor.',
  },
};
