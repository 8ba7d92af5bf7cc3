import { EXAMPLE_SNAPSHOTS } from '@/cable-packs/examplePack';

import { createCableSections } from '../cables/fields';
import type { CalculatorDefinition } from '../core/definition';
import { calculateResult } from './calculateResult';
import { fields } from './fields';

const EXAMPLE_CONDUCTOR_IDS = ['example-Cu-6-AWG', 'example-Cu-4-AWG', 'example-Cu-2-AWG'];

export const evFeeder: CalculatorDefinition = {
  id: 'ev-feeder',
  group: 'cables',
  icon: 'car-outline',
  nameKey: 'cables.evFeeder.name',
  summaryKey: 'cables.evFeeder.summary',
  aliases: [
    'EV',
    'EVSE',
    'charger',
    'charging',
    'electric vehicle',
    'wallbox',
    'VE',
    'IRVE',
    'punto de recarga',
    'cargador',
    'vehículo eléctrico',
    '充电桩',
    '电动汽车',
  ],
  sections: createCableSections({
    loadFields: [fields.chargerCurrent, fields.chargerCount],
    conductorField: fields.conductors,
    assumptionFields: [fields.continuousLoadFactor],
  }),
  exampleValues: {
    phaseCount: '1',
    voltage: '240',
    chargerCurrent: '48',
    length: '280',
    lengthUnit: 'ft',
    powerFactor: '1',
    conductors: EXAMPLE_SNAPSHOTS.filter(({ id }) => EXAMPLE_CONDUCTOR_IDS.includes(id)),
  },
  calculateResult,
};
