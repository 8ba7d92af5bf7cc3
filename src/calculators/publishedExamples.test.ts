import { calculateResult } from '../../test/calculate';
import { expectOutputsWithin } from '../../test/expectOutputsWithin';

/** The sources print three to five significant digits. */
const RELATIVE_TOLERANCE = 0.0005;

// Inputs that a source does not give are arbitrary; no expected output depends on them.
const PUBLISHED_EXAMPLES = [
  {
    name: 'a resistive three-phase load',
    calculatorId: 'three-phase-power',
    formValues: { voltage: '400', current: '20', powerFactor: '1' },
    expectedOutputs: { activePowerKw: 13.856 },
    sourceUrl: 'https://www.engineeringtoolbox.com/three-phase-electrical-d_888.html',
  },
  {
    name: 'the infinite-bus fault current of 1,500 kVA',
    calculatorId: 'transformer',
    formValues: {
      phaseCount: '3',
      ratedPower: '1500',
      secondaryVoltage: '480',
      impedancePercent: '5.75',
    },
    expectedOutputs: { secondaryCurrentA: 1804, faultCurrentA: 31374 },
    sourceUrl: 'http://www.brainfiller.com/articles/infiniteBusMethod.php',
  },
  {
    name: 'the loading of 750 kVA by 450 kW',
    calculatorId: 'transformer',
    formValues: {
      phaseCount: '3',
      ratedPower: '750',
      secondaryVoltage: '480',
      loadMode: 'activePower',
      activePower: '450',
      powerFactor: '0.87',
    },
    expectedOutputs: { loadKva: 517.2, loadingPercent: 68.97, spareCapacityKva: 232.8 },
    sourceUrl:
      'https://www.novacalculator.com/construction-engineering/electrical-engineering/transformer-load-calculator/',
  },
  {
    name: 'a 300:5 CT at its rating',
    calculatorId: 'ct-ratio',
    formValues: { ratedPrimary: '300', ratedSecondary: '5', primaryValue: '300' },
    expectedOutputs: { secondaryCurrentA: 5 },
    sourceUrl:
      'https://www.assignmentexpert.com/homework-answers/engineering/electrical-engineering/question-122632',
  },
  {
    name: 'the ratio of a 480:120 PT',
    calculatorId: 'pt-ratio',
    formValues: { ratedPrimary: '480', ratedSecondary: '120', primaryValue: '480' },
    expectedOutputs: { ratio: 4 },
    sourceUrl: 'https://era.org/glossary/potential-transformer-pt/',
  },
  {
    name: 'the longest string for 1,000 V',
    calculatorId: 'pv-string',
    formValues: {
      moduleVoc: '49.5',
      vocCoefficient: '-0.28',
      minimumTemperature: '-5',
      inverterMaximumVoltage: '1000',
      moduleCount: '10',
      moduleImp: '10',
      mpptMaximumCurrent: '15',
    },
    expectedOutputs: { coldModuleVocV: 53.66, maximumModuleCount: 18 },
    sourceUrl: 'https://amozeshbargh.ir/post-69',
  },
  {
    name: 'the DC current at battery cutoff',
    calculatorId: 'battery-pcs',
    formValues: {
      batteryMinimumVoltage: '46',
      batteryMaximumVoltage: '58',
      batteryPower: '5',
      pcsMinimumVoltage: '40',
      pcsMaximumVoltage: '60',
      pcsPower: '3',
      efficiencyPercent: '80',
    },
    expectedOutputs: { peakDcCurrentA: 81.52 },
    sourceUrl:
      'https://osmbattery.com/battery-management-system-bms/how-to-configs-inverter-for-my-lithium-ion-energy-storage-battery/',
  },
  {
    name: '1/0 AWG in mm²',
    calculatorId: 'unit-conversion',
    formValues: { quantity: 'conductorSize', value: '1/0', fromUnit: 'AWG', toUnit: 'mm2' },
    expectedOutputs: { convertedValue: 53.5 },
    sourceUrl: 'https://hvaccalcpro.com/calculators/awg-to-mm2',
  },
  {
    name: '500 kcmil in mm²',
    calculatorId: 'unit-conversion',
    formValues: { quantity: 'conductorSize', value: '500', fromUnit: 'kcmil', toUnit: 'mm2' },
    expectedOutputs: { convertedValue: 253.35 },
    sourceUrl:
      'https://iee-business.com/electrical-calculator/wire-gauge-converter-%E2%80%93-awg,-mm%C2%B2,-kcmil,-mm,-inches-35',
  },
  {
    name: '100 °C in °F',
    calculatorId: 'unit-conversion',
    formValues: { quantity: 'temperature', value: '100', fromUnit: 'degC', toUnit: 'degF' },
    expectedOutputs: { convertedValue: 212 },
    sourceUrl: 'http://mathforum.org/library/drmath/view/58418.html',
  },
];

test.each(PUBLISHED_EXAMPLES)(
  'reproduces $name',
  ({ calculatorId, formValues, expectedOutputs }) => {
    const { outputs } = calculateResult(calculatorId, formValues);
    expectOutputsWithin(outputs, expectedOutputs, RELATIVE_TOLERANCE);
  },
);
