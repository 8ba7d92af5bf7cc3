import { EXAMPLE_SNAPSHOTS } from '@/cable-packs/examplePack';

import { createCableSections } from '../cables/fields';
import type { CalculatorDefinition } from '../core/definition';
import { calculateResult } from './calculateResult';
import { fields } from './fields';

export const cableSizing: CalculatorDefinition = {
  id: 'cable-sizing',
  group: 'cables',
  icon: 'resize-outline',
  nameKey: 'cables.cableSizing.name',
  summaryKey: 'cables.cableSizing.summary',
  aliases: [
    'wire size',
    'gauge',
    'ampacity',
    'screening',
    'AWG',
    'kcmil',
    'MCM',
    'calibre',
    'sección',
    'ampacidad',
    'intensidad admisible',
    '线径',
    '平方',
    '截面',
    '载流量',
  ],
  sections: createCableSections({
    loadFields: [fields.current],
    conductorField: fields.conductors,
    assumptionFields: [fields.continuousLoadFactor],
  }),
  exampleValues: {
    phaseCount: '3',
    voltage: '400',
    current: '125',
    length: '180',
    lengthUnit: 'm',
    powerFactor: '0.9',
    conductors: EXAMPLE_SNAPSHOTS.filter(
      ({ material, sizeSystem }) => material === 'Cu' && sizeSystem === 'mm2',
    ),
  },
  calculateResult,
};
