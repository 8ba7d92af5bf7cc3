import { calculateErrors, calculateResult } from './calculate';

const CALCULATOR_ID = 'power-factor-correction';

/** tan φ1 = 0.75 exactly, so Q1 = 300 kvar and S1 = 500 kVA. */
export const LOAD = { activePower: '400', initialPowerFactor: '0.8', targetPowerFactor: '0.95' };

/** The same load as a bill of 400 operating hours. */
export const BILL = {
  loadMode: 'utilityBill',
  activeEnergy: '160000',
  reactiveEnergy: '120000',
  operatingHours: '400',
};

export const SUPPLY = { hasSupply: true, phaseCount: '3', voltage: '400', frequency: '50' };

/** Its short-circuit power is 20,000 kVA on an infinite source. */
export const TRANSFORMER = {
  hasTransformer: true,
  transformerRating: '1000',
  transformerImpedancePercent: '5',
};

export function createBank(stageSize, stageCount?) {
  return { hasBank: true, stageSize: String(stageSize), stageCount: stageCount?.toString() };
}

/** Calculates `LOAD` with each of `overrides` applied in turn. */
export function correctLoad(...overrides) {
  return calculateResult(CALCULATOR_ID, Object.assign({}, LOAD, ...overrides));
}

/** Like `correctLoad`, for inputs that are expected to be refused. */
export function getLoadErrors(...overrides) {
  return calculateErrors(CALCULATOR_ID, Object.assign({}, LOAD, ...overrides));
}
