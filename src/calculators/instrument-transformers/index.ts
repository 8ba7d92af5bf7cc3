import type { CalculatorDefinition } from '../core/definition';
import type { CalculatorInputs } from '../core/inputs';
import { calculateResult } from './calculateResult';
import { createRatioFields } from './fields';
import {
  CURRENT_TRANSFORMER,
  POTENTIAL_TRANSFORMER,
  type TransformerKind,
} from './transformerKinds';

function createRatioCalculator(kind: TransformerKind) {
  const fields = createRatioFields(kind);
  const { ratedPrimary, ratedSecondary, ...readingFields } = fields;
  return {
    group: 'instrumentTransformers',
    nameKey: `instrumentTransformer.${kind.name}.name`,
    summaryKey: `instrumentTransformer.${kind.name}.summary`,
    sections: [
      { fields: [ratedPrimary, ratedSecondary] },
      { fields: Object.values(readingFields) },
    ],
    calculateResult: (inputs: CalculatorInputs) => calculateResult(kind, fields, inputs),
  } as const;
}

export const ctRatio: CalculatorDefinition = {
  ...createRatioCalculator(CURRENT_TRANSFORMER),
  id: 'ct-ratio',
  icon: 'disc-outline',
  aliases: [
    ...['CT', 'CTR', 'current transformer', 'primary injection', 'ratio test', 'multiplier'],
    ...['TC', 'TI', 'transformador de corriente', 'transformador de intensidad', 'toroidal'],
    ...['TA', '电流互感器', '流变', '倍率', '变比'],
  ],
  exampleValues: {
    ratedPrimary: '400',
    ratedSecondary: '5',
    primaryValue: '260',
    measuredSecondary: '3.23',
  },
};

export const ptRatio: CalculatorDefinition = {
  ...createRatioCalculator(POTENTIAL_TRANSFORMER),
  id: 'pt-ratio',
  icon: 'speedometer-outline',
  aliases: [
    ...['PT', 'VT', 'PTR', 'VTR', 'potential transformer', 'voltage transformer'],
    ...['TP', 'TT', 'transformador de tensión', 'transformador de potencial'],
    ...['TV', '电压互感器', '压变', '变比'],
  ],
  exampleValues: {
    ratedPrimary: '13800',
    ratedSecondary: '120',
    primaryValue: '13200',
    measuredSecondary: '114.5',
  },
};
