import { getCalculator } from '@/calculators/registry';
import { createFormatter } from '@/i18n/formatter';

import { calculateResult, COMMA_SEPARATORS, DOT_SEPARATORS } from './calculate';

export function createReportContext(language = 'en', overrides = {}) {
  return {
    formatter: createFormatter(language, language === 'es' ? COMMA_SEPARATORS : DOT_SEPARATORS),
    createdAt: new Date(2027, 0, 11, 9, 12),
    preparedBy: '',
    ...overrides,
  };
}

/** The example of a calculator, with `formValues` changed, as a report takes it. */
export function createCalculation(calculatorId, { formValues = {}, ...overrides } = {}) {
  const { nameKey, exampleValues } = getCalculator(calculatorId);
  return {
    title: 'Main switchboard',
    calculatorName: { key: nameKey },
    result: calculateResult(calculatorId, { ...exampleValues, ...formValues }),
    deletedPackIds: [],
    ...overrides,
  };
}

export function createUserConductor(overrides = {}) {
  return {
    id: 'conductor-1',
    packId: 'pack-1',
    packName: 'Site stock',
    sourceNote: 'Supplier data sheet, 2026',
    verification: 'unverified',
    sizeLabel: '35',
    sizeSystem: 'mm2',
    areaMm2: 35,
    material: 'Cu',
    resistanceOhmPerKm: 0.62745,
    reactanceOhmPerKm: 0.083,
    ampacityA: 125,
    ...overrides,
  };
}

/** The text that a reader sees in `html`, with each run of white space or tags as one space. */
export function extractText(html) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<\/?sub>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_reference, code) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ')
    .trim();
}
