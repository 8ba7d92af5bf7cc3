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
    'kW',
    'amps',
    'watts',
    '3ph',
    'single-phase',
    'monofásica',
    'intensidad',
    '单相',
    '电流',
  ],
  sections: [{ fields: Object.values(fields) }],
  exampleValues: { voltage: '480', current: '100', powerFactor: '0.9' },
  calculateResult,
};
