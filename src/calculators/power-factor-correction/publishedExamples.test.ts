import { calculateResult } from '../../../test/calculate';
import { expectOutputsWithin } from '../../../test/expectOutputsWithin';

// Where a source gives only the inputs that its outputs depend on, the others are arbitrary.
const PUBLISHED_EXAMPLES = [
  {
    name: 'kvar for a peak demand',
    sourceUrl:
      'https://electrical-engineering-portal.com/download-center/electrical-software/power-factor-table-calculator',
    formValues: { activePower: '620', initialPowerFactor: '0.65', targetPowerFactor: '0.9' },
    expectedOutputs: { compensationKvar: 425 },
    relativeTolerance: 0.001,
  },
  {
    name: 'kvar from kVA (Bird, chapter 26)',
    sourceUrl:
      'https://github.com/FOSSEE/Python-Textbook-Companions/blob/d34b2ae7e5e6051f7c87531ebc73b154b082d05b/Electrical_Circuit_Theory_And_Technology_by_J._O._Bird/chapter_26.ipynb',
    formValues: {
      loadMode: 'apparentPower',
      apparentPower: '300',
      initialPowerFactor: '0.7',
      targetPowerFactor: '0.9',
    },
    expectedOutputs: { compensationKvar: 112.54 },
    relativeTolerance: 0.0005,
  },
  {
    name: 'kvar from a bill (Electronicon)',
    sourceUrl: 'https://www.powercapacitors.info/flash/200.003-020019/files/basic-html/page7.html',
    formValues: {
      loadMode: 'utilityBill',
      activeEnergy: '300000',
      reactiveEnergy: '400000',
      operatingHours: '600',
      targetPowerFactor: '0.98',
    },
    expectedOutputs: { activePowerKw: 500, initialPowerFactor: 0.6, compensationKvar: 565 },
    relativeTolerance: 0.0005,
  },
  {
    // 4.8 kW at the shaft, 80 % efficient.
    name: 'capacitance for a single-phase motor (Bird, chapter 16)',
    sourceUrl:
      'https://github.com/FOSSEE/Python-Textbook-Companions/blob/d34b2ae7e5e6051f7c87531ebc73b154b082d05b/Electrical_Circuit_Theory_And_Technology_by_J._O._Bird/chapter_16.ipynb',
    formValues: {
      activePower: '6',
      initialPowerFactor: '0.625',
      targetPowerFactor: '0.95',
      hasSupply: true,
      phaseCount: '1',
      voltage: '240',
      frequency: '50',
    },
    expectedOutputs: {
      initialCurrentA: 40,
      targetCurrentA: 26.32,
      capacitorCurrentA: 23,
      compensationKvar: 5.52,
      capacitanceUf: 305,
    },
    relativeTolerance: 0.0005,
  },
  {
    name: 'star capacitance',
    sourceUrl: 'https://issuhub.com/view/index/5762?pageIndex=486',
    formValues: {
      loadMode: 'apparentPower',
      apparentPower: '25',
      initialPowerFactor: '0.707',
      targetPowerFactor: '0.9',
      hasSupply: true,
      phaseCount: '3',
      voltage: '220',
      frequency: '60',
    },
    expectedOutputs: {
      initialCurrentA: 65.6,
      targetCurrentA: 51.55,
      compensationKvar: 9.12,
      starCapacitanceUf: 500,
    },
    relativeTolerance: 0.0005,
  },
  {
    name: 'output at another voltage and frequency (Janitza)',
    sourceUrl: 'https://www.janitza.com/calculation-formula-for-the-capacitor.html',
    formValues: {
      activePower: '500',
      initialPowerFactor: '0.78',
      targetPowerFactor: '0.95',
      hasSupply: true,
      phaseCount: '3',
      voltage: '400',
      frequency: '50',
      hasBank: true,
      stageSize: '70',
      capacitorVoltage: '480',
      capacitorFrequency: '60',
    },
    expectedOutputs: { stageOutputKvar: 40.5 },
    relativeTolerance: 0.0005,
  },
  {
    name: 'resonance with a finite source',
    sourceUrl: 'http://www.aeusp.com/fundamentals/dmcb.asp',
    formValues: {
      activePower: '500',
      initialPowerFactor: '0.78',
      targetPowerFactor: '0.95',
      hasBank: true,
      stageSize: '350',
      stageCount: '1',
      hasTransformer: true,
      transformerRating: '1500',
      transformerImpedancePercent: '5.5',
      upstreamShortCircuitPower: '48',
    },
    expectedOutputs: { shortCircuitKva: 17391, resonanceOrder: 7 },
    relativeTolerance: 0.01,
  },
  {
    name: 'output behind a 7 % reactor',
    sourceUrl: 'https://studylib.net/doc/27030577/40517016-detunedreactorcalculation',
    formValues: {
      activePower: '500',
      initialPowerFactor: '0.78',
      targetPowerFactor: '0.95',
      hasSupply: true,
      phaseCount: '3',
      voltage: '400',
      frequency: '50',
      hasBank: true,
      stageSize: '80',
      capacitorVoltage: '525',
      detuningPercent: '7',
    },
    expectedOutputs: { tuningFrequencyHz: 189, stageOutputKvar: 49.9 },
    relativeTolerance: 0.001,
  },
  {
    name: 'loss reduction',
    sourceUrl: 'https://www.myelectrical2015.com/2020/12/losses-reduced-by-capacitor-bank.html',
    formValues: { activePower: '100', initialPowerFactor: '0.78', targetPowerFactor: '0.98' },
    expectedOutputs: { lossReductionPercent: 36.65 },
    relativeTolerance: 0.0005,
  },
  {
    // Published as 9,985 a year after 2,000 of capital charges.
    name: 'saving of a given bank (Mehta, chapter 6)',
    sourceUrl:
      'https://github.com/FOSSEE/Python-Textbook-Companions/blob/d34b2ae7e5e6051f7c87531ebc73b154b082d05b/Principles_of_Power_System_by_V._K._Mehta%2C_Rohit_Mehta/chapter6.ipynb',
    formValues: {
      loadMode: 'apparentPower',
      apparentPower: '750',
      initialPowerFactor: '0.8',
      targetPowerFactor: '0.94',
      hasBank: true,
      stageSize: '250',
      stageCount: '1',
      hasSavings: true,
      tariffType: 'kvaDemand',
      tariffRate: '8.5',
    },
    expectedOutputs: { monthlySaving: 998.75 },
    relativeTolerance: 0.0005,
  },
];

test.each(PUBLISHED_EXAMPLES)(
  'reproduces $name',
  ({ formValues, expectedOutputs, relativeTolerance }) => {
    const { outputs } = calculateResult('power-factor-correction', formValues);
    expectOutputsWithin(outputs, expectedOutputs, relativeTolerance);
  },
);
