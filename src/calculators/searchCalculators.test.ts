import { LANGUAGES } from '@/i18n/languages';
import { TRANSLATORS } from '@/i18n/translator';

import { CALCULATORS } from './registry';
import { searchCalculators } from './searchCalculators';

const searchIds = (query) => searchCalculators(query).map(({ id }) => id);

const QUERIES_BY_CALCULATOR = {
  'three-phase-power': ['kW', 'amps', '3ph', '3-phase', 'monofásico', '三相', '功率'],
  'voltage-drop': ['VD', '压降', 'cdt'],
  'cable-sizing': ['AWG', 'MCM', '线径', '平方'],
  'ev-feeder': ['EVSE', '充电桩', 'VE', 'IRVE'],
  transformer: ['xfmr', 'FLA', 'AFC', 'kVA', '配变', 'trafo', 'Icc', 'Ucc'],
  'ct-ratio': ['CT', '流变', 'TA', '倍率', 'TI', 'TC'],
  'pt-ratio': ['PT', 'VT', '压变', 'TV', 'TT', 'TP'],
  'power-factor-correction': [
    ...['PF', 'PFC', 'APFC', 'kvar', 'cap bank'],
    ...['无功', '力率', '力调', '电容柜', '千乏', 'wgbc'],
    ...['FP', 'fdp', 'cos fi', 'coseno de phi', 'reactiva'],
  ],
  'pv-string': ['PV', 'Voc', 'MPPT', '光伏', 'FV'],
  'battery-pcs': ['BESS', 'PCS', '储能', 'SAE'],
  'unit-conversion': ['hp', 'CV', 'AWG to mm²', '换算'],
};

describe.each(Object.entries(QUERIES_BY_CALCULATOR))('%s', (calculatorId, queries) => {
  test.each(queries)('is the first match for %s', (query) => {
    expect(searchIds(query)[0]).toBe(calculatorId);
  });
});

test.each(LANGUAGES)('each name in %s finds its own calculator first', (language) => {
  const firstIds = CALCULATORS.map(({ nameKey }) => searchIds(TRANSLATORS[language](nameKey))[0]);
  expect(firstIds).toEqual(CALCULATORS.map(({ id }) => id));
});

test.each(['AWG', 'MCM'])('%s also finds the unit conversion', (query) => {
  expect(searchIds(query)).toContain('unit-conversion');
});

test.each([
  ['case', 'XfMr', 'transformer'],
  ['a missing accent', 'caida de tension', 'voltage-drop'],
  ['full-width letters', 'ＣＴ', 'ct-ratio'],
  ['outer spaces', '  bess ', 'battery-pcs'],
  ['dots in an abbreviation', 'V.T.', 'pt-ratio'],
  ['a missing space', 'voltagedrop', 'voltage-drop'],
  ['word order', 'ratio pt', 'pt-ratio'],
  ['the word calculator', 'voltage drop calculator', 'voltage-drop'],
  ['the word cálculo', 'cálculo de transformador', 'transformer'],
  ['the word 计算', '变压器计算', 'transformer'],
])('search ignores %s', (_description, query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('the start of a word matches while it is being typed', () => {
  expect(searchIds('transf')[0]).toBe('transformer');
});

test('a Chinese term matches inside a name', () => {
  expect(searchIds('互感器')).toEqual(['ct-ratio', 'pt-ratio']);
});

test('a Chinese query matches the term that it contains', () => {
  expect(searchIds('光伏板串联数量')).toEqual(['pv-string']);
});

test('letters inside a Latin word do not match', () => {
  expect(searchIds('ormer')).toEqual([]);
});

test.each(['', '   ', '*(', 'plumbing'])('"%s" matches nothing', (query) => {
  expect(searchIds(query)).toEqual([]);
});
