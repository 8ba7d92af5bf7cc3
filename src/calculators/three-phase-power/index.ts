import type { CalculatorDefinition } from '../core/definition';
import { calculateResult } from './calculateResult';
import { fields } from './fields';

export const threePhasePower: CalculatorDefinition = {
  id: 'three-phase-power',
  group: 'power',
  icon: 'flash-outline',
  nameKey: 'threePhasePower.name',
  summaryKey: 'threePhasePower.summary',
  aliases: [
    ...['kW', 'watts', 'amps', 'kW to amps', 'amps to kW', 'current', 'load current', 'motor'],
    ...['3ph', '3 phase', '1ph', 'single-phase', 'power triangle', 'apparent power'],
    ...['potencia', 'trifásico', 'monofásica', 'monofásico', 'corriente', 'intensidad', 'amperios'],
    ...['单相', '三相', '电流', '功率', '有功', '千瓦', '视在功率'],
  ],
  sections: [{ fields: Object.values(fields) }],
  exampleValues: { voltage: '480', current: '100', powerFactor: '0.9' },
  calculateResult,
};
