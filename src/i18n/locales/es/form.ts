import type { form as source } from '../en/form';

export const form: typeof source = {
  phaseCount: 'Sistema',
  singlePhase: 'Monofásico',
  threePhase: 'Trifásico',
  voltage: 'Tensión',
  lineVoltage: 'Tensión entre fases',
  current: 'Corriente',
  powerFactor: 'Factor de potencia',
  activePower: 'Potencia activa',
  apparentPower: 'Potencia aparente',
  reactivePower: 'Potencia reactiva',
  solveFor: 'Valor a calcular',
  conversionStep: '{{label}}: de\u00A0{{fromUnit}}\u00A0a\u00A0{{toUnit}}',
  lineVoltageSuggestion: '{{voltage}} suele ser tensión fase-neutro.',
  useValue: 'Usar {{value}}',
  warnings: {
    lineToNeutralVoltage: {
      title: '{{voltage}} suele ser tensión fase-neutro',
      body: 'Las fórmulas trifásicas usan la tensión entre fases. Si midió {{voltage}} respecto al neutro, este resultado se desvía en un factor de √3 o más. Introduzca {{lineVoltage}} y vuelva a calcular.',
    },
  },
};
