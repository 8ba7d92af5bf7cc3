import { describeHeadline, describeWarning } from '@/calculators/core/describeResult';
import { findCalculator } from '@/calculators/registry';
import type { CalculationSummary, SavedResult } from '@/calculators/savedCalculation';
import { formatNumber, STEP_SIGNIFICANT_DIGITS } from '@/i18n/formatNumber';
import { appendUnit, createFormatter, type Formatter } from '@/i18n/formatter';
import { LANGUAGES } from '@/i18n/languages';

import { normalizeSearchText } from './searchQuery';

type SearchableRecord = SavedResult &
  Pick<CalculationSummary, 'calculatorId' | 'dataSource' | 'headline'>;

/** Only English groups its digits, so that both `1,250` and `1250` are indexed. */
export const INDEX_FORMATTERS = LANGUAGES.map((language) =>
  createFormatter(language, {
    decimalSeparator: '.',
    groupSeparator: language === 'en' ? ',' : '',
  }),
);

/** Yields the searchable content of `record` as readable lines, the most telling first. */
export function* generateSearchLines(
  record: SearchableRecord,
  { t, formatValue, formatLabeledValue, separators }: Formatter,
): Generator<string> {
  const { calculatorId, dataSource, headline, values, warnings, checks, steps } = record;
  const definition = findCalculator(calculatorId);

  yield formatLabeledValue(headline.label, describeHeadline(headline));
  if (definition) yield t(definition.nameKey);
  if (dataSource !== 'none') yield t(`common.dataSource.${dataSource}`);
  for (const { title, body } of warnings.map(describeWarning))
    yield formatLabeledValue(title, body);
  for (const { label, value } of values) yield formatLabeledValue(label, value);
  yield formatValue(headline.caption);
  for (const { label, status } of checks)
    yield formatLabeledValue(label, t(`common.status.${status}`));
  for (const { label, symbol, formula, value, unit } of steps) {
    const amount = appendUnit(formatNumber(value, separators, STEP_SIGNIFICANT_DIGITS), unit);
    // Subscripts are indexed as they read: `Q_c` as `Qc`.
    yield formatLabeledValue(label, `${symbol} = ${formula} = ${amount}`.replace(/_/g, ''));
  }
}

/** The distinct words of `record` in every language. A number stays joined to its unit. */
export function createSearchText(record: SearchableRecord): string {
  const lines = INDEX_FORMATTERS.flatMap((formatter) => [
    ...generateSearchLines(record, formatter),
  ]);
  const text = lines.join(' ').replaceAll('：', ' ');
  // The whole part is a word of its own, so that `236` finds 236.8.
  const wholeParts = text.match(/\b\d{2,}(?=\.\d)/g) ?? [];
  return normalizeSearchText([...new Set([...text.split(' '), ...wholeParts])].join(' '));
}
