import { createConductor } from '../../../test/cableFixtures';
import { calculateResult } from '../../../test/calculate';
import { expectOutputsWithin } from '../../../test/expectOutputsWithin';

// Inputs that a source does not give, and that its outputs do not depend on, are arbitrary.
const PUBLISHED_EXAMPLES = [
  {
    name: '65 A over 1,000 ft of copper at 480 V',
    sourceUrl: 'https://lornmac.com/voltageDropCh9Table9.html',
    calculatorId: 'voltage-drop',
    formValues: {
      phaseCount: '3',
      voltage: '480',
      current: '65',
      powerFactor: '0.85',
      length: '1000',
      lengthUnit: 'ft',
      conductor: createConductor({
        sizeLabel: '2/0',
        sizeSystem: 'AWG',
        areaMm2: 67.43,
        resistanceOhmPerKm: 0.328084,
        reactanceOhmPerKm: 0.177165,
        ampacityA: null,
      }),
    },
    expectedOutputs: {
      dropV: 12.778,
    },
    relativeTolerance: 0.001,
  },
  {
    name: 'a 24 V control circuit on 16 AWG',
    sourceUrl: 'http://electrician2.com/weltrain05/lpage135.html',
    calculatorId: 'voltage-drop',
    formValues: {
      phaseCount: '1',
      voltage: '24',
      current: '4',
      powerFactor: '1',
      length: '100',
      lengthUnit: 'ft',
      conductor: createConductor({
        sizeLabel: '16',
        sizeSystem: 'AWG',
        areaMm2: 1.309,
        resistanceOhmPerKm: 16.371391,
        reactanceOhmPerKm: 0,
        ampacityA: null,
      }),
    },
    expectedOutputs: {
      dropV: 4.0,
      dropPercent: 16.7,
    },
    relativeTolerance: 0.005,
  },
  {
    name: '16 A over 20 m of 2.5 mm² at PF 0.8',
    sourceUrl:
      'https://github.com/engineerjoe440/ElectricPy/blob/c388d31e03161df4a60a2a75175da606b93070fa/test/test_drop_voltage.py',
    calculatorId: 'voltage-drop',
    formValues: {
      phaseCount: '1',
      voltage: '230',
      current: '16',
      powerFactor: '0.8',
      length: '20',
      lengthUnit: 'm',
      conductor: createConductor({
        sizeLabel: '2.5',
        sizeSystem: 'mm2',
        areaMm2: 2.5,
        resistanceOhmPerKm: 8.6205,
        reactanceOhmPerKm: 0.08,
        ampacityA: null,
      }),
    },
    expectedOutputs: {
      dropV: 4.4445,
    },
    relativeTolerance: 0.0005,
  },
  {
    name: 'the design current of a 48 A charger',
    sourceUrl: 'https://www.simplified.tools/calculate_ev_charger_circuit_load',
    calculatorId: 'ev-feeder',
    formValues: {
      chargerCurrent: '48',
      phaseCount: '1',
      voltage: '240',
      powerFactor: '1',
      length: '100',
      lengthUnit: 'ft',
      conductors: [
        createConductor({
          sizeLabel: '6',
          sizeSystem: 'AWG',
          areaMm2: 13.3,
          resistanceOhmPerKm: 1.610892,
          reactanceOhmPerKm: 0,
          ampacityA: 63,
        }),
      ],
    },
    expectedOutputs: {
      designCurrentA: 60,
    },
    relativeTolerance: 0.0005,
  },
];

test.each(PUBLISHED_EXAMPLES)('reproduces $name', (example) => {
  const { outputs } = calculateResult(example.calculatorId, example.formValues);
  expectOutputsWithin(outputs, example.expectedOutputs, example.relativeTolerance);
});
