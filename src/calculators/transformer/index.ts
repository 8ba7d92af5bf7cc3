import type { CalculatorDefinition } from '../core/definition';
import { calculateResult } from './calculateResult';
import { sections } from './fields';

export const transformer: CalculatorDefinition = {
  id: 'transformer',
  group: 'transformers',
  icon: 'swap-horizontal-outline',
  nameKey: 'transformer.name',
  summaryKey: 'transformer.summary',
  aliases: [
    ...['xfmr', 'xformer', 'TX', 'kVA', 'kVA to amps', 'FLA', 'FLC', 'full-load amps', 'loading'],
    ...['AFC', 'fault current', 'available fault current', 'short circuit', 'impedance'],
    ...['trafo', 'Icc', 'Ucc', 'cortocircuito', 'plena carga', 'centro de transformación'],
    ...['配变', '主变', '箱变', '负载率', '满载电流', '短路电流', '阻抗电压', 'byq'],
  ],
  sections,
  exampleValues: {
    phaseCount: '3',
    ratedPower: '750',
    secondaryVoltage: '480',
    primaryVoltage: '13.8',
    primaryVoltageUnit: 'kV',
    impedancePercent: '5.75',
    loadMode: 'activePower',
    activePower: '450',
    powerFactor: '0.87',
  },
  calculateResult,
};
