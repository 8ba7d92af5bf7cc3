import { createFormatter } from '@/i18n/formatter';

import { createConductor, ROUND_CIRCUIT } from '../../test/cableFixtures';
import { calculateResult, COMMA_SEPARATORS, DOT_SEPARATORS } from '../../test/calculate';
import { createWatchSummary } from './summary';

const POWER_INPUTS = { voltage: '480', current: '100', powerFactor: '0.9' };
const OVERLOADED_CT_INPUTS = { ratedPrimary: '400', ratedSecondary: '5', primaryValue: '500' };

/** Returns the summary as a watch decodes it, with no-break spaces replaced by plain ones. */
function createSummary(
  calculatorId,
  formValues,
  formatter = createFormatter('en', DOT_SEPARATORS),
) {
  const summary = createWatchSummary(
    calculatorId,
    calculateResult(calculatorId, formValues),
    formatter,
  );
  return JSON.parse(JSON.stringify(summary).replace(/\u00A0/g, ' '));
}

test('a summary holds the title, headline, values and data source', () => {
  // S = √3 × 480 V × 100 A = 83.14 kVA; P = 0.9 S; Q = √(1 − 0.9²) S.
  expect(createSummary('three-phase-power', POWER_INPUTS)).toEqual({
    version: 1,
    title: 'Three-phase power',
    headline: {
      label: 'Active power',
      amount: '74.82',
      suffix: 'kW',
      caption: 'Three-phase · 480 V · PF 0.9',
    },
    values: [
      { label: 'Current', text: '100 A' },
      { label: 'Apparent', text: '83.14 kVA' },
      { label: 'Reactive', text: '36.24 kvar' },
    ],
    dataSource: { code: 'none', label: 'Entered values only' },
  });
});

test('a summary follows the language and the decimal separator', () => {
  const formatter = createFormatter('es', COMMA_SEPARATORS);
  expect(createSummary('three-phase-power', POWER_INPUTS, formatter).headline).toMatchObject({
    label: 'Potencia activa',
    amount: '74,82',
  });
});

test.each([
  ['ct-ratio', OVERLOADED_CT_INPUTS, 'Never open an energized CT secondary'],
  [
    'pt-ratio',
    { ratedPrimary: '4200', ratedSecondary: '120', primaryValue: '6000' },
    'Never short-circuit a PT secondary',
  ],
])('%s sends its safety warning ahead of the others', (calculatorId, formValues, expectedTitle) => {
  expect(createSummary(calculatorId, formValues).warning.title).toBe(expectedTitle);
});

test('warnings that are left out are counted', () => {
  expect(createSummary('ct-ratio', OVERLOADED_CT_INPUTS).moreWarningsNote).toBe(
    '1 more warning on the phone',
  );
});

test('a failed check is sent as a code and a word', () => {
  const formValues = { ...OVERLOADED_CT_INPUTS, primaryValue: '400', measuredSecondary: '4' };
  expect(createSummary('ct-ratio', formValues).status).toEqual({ code: 'fail', label: 'Failed' });
});

test("a user's conductor is marked as unverified", () => {
  const formValues = { ...ROUND_CIRCUIT, current: '50', conductor: createConductor() };
  expect(createSummary('voltage-drop', formValues).dataSource).toEqual({
    code: 'unverified',
    label: 'Unverified user data',
  });
});
