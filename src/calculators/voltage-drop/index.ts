import { EXAMPLE_SNAPSHOTS } from '@/cable-packs/examplePack';

import { createCableSections } from '../cables/fields';
import type { CalculatorDefinition } from '../core/definition';
import { calculateResult } from './calculateResult';
import { fields } from './fields';

export const voltageDrop: CalculatorDefinition = {
  id: 'voltage-drop',
  group: 'cables',
  icon: 'trending-down-outline',
  nameKey: 'cables.voltageDrop.name',
  summaryKey: 'cables.voltageDrop.summary',
  aliases: [
    'VD',
    'volt drop',
    'line loss',
    'run length',
    'cdt',
    'caída de voltaje',
    '压降',
    '线损',
  ],
  sections: createCableSections({ loadFields: [fields.current], conductorField: fields.conductor }),
  exampleValues: {
    phaseCount: '3',
    voltage: '480',
    current: '65',
    length: '400',
    lengthUnit: 'ft',
    powerFactor: '0.85',
    conductor: EXAMPLE_SNAPSHOTS.find(({ id }) => id === 'example-Cu-2-AWG'),
  },
  calculateResult,
};
