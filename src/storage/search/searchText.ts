import { describeHeadline, describeWarning } from '@/calculators/core/describeResult';
import type { LabeledValue } from '@/calculators/core/result';
import { findCalculator } from '@/calculators/registry';
import type { CalculationSummary, SavedResult } from '@/calculators/savedCalculation';
import { formatStep } from '@/i18n/formatStep';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import { LANGUAGES } from '@/i18n/languages';

import { normalizeSearchText } from './searchQuery';

export type SearchableRecord = SavedResult &
  Pick<CalculationSummary, 'calculatorId' | 'dataSource' | 'headline'>;

/** Only English groups its digits, so that both `1,250` and `1250` are indexed. */
export const INDEX_FORMATTERS = LANGUAGES.map((language) =>
  createFormatter(language, {
    decimalSeparator: '.',
    groupSeparator: language === 'en' ? ',' : '',
  }),
);

/** The searchable content of `record` as readable lines, the most telling first. */
export function listSearchLines(record: SearchableRecord, formatter: Formatter): string[] {
  const { t, formatValue, separators } = formatter;
  const { calculatorId, dataSource, headline, values, warnings, checks, steps } = record;
  const definition = findCalculator(calculatorId);
  const formatEntry = ({ label, value }: LabeledValue) =>
    `${formatValue(label)}: ${formatValue(value)}`;

  return [
    formatEntry({ label: headline.label, value: describeHeadline(headline) }),
    ...(definition ? [t(definition.nameKey)] : []),
    ...(dataSource === 'none' ? [] : [t(`common.dataSource.${dataSource}`)]),
    ...warnings
      .map(describeWarning)
      .map(({ title, body }) => formatEntry({ label: title, value: body })),
    ...values.map(formatEntry),
    ...checks.map(({ label, status }) => `${formatValue(label)}: ${t(`common.status.${status}`)}`),
    ...steps.map((step) => {
      const { equation, value } = formatStep(step, separators);
      return `${formatValue(step.label)}: ${equation.replace(/_/g, '')} = ${value}`;
    }),
  ];
}

/** The distinct words of `record` in every language. A number stays joined to its unit. */
export function createSearchText(record: SearchableRecord): string {
  const text = INDEX_FORMATTERS.flatMap((formatter) => listSearchLines(record, formatter)).join(
    ' ',
  );
  // The whole part is a word of its own, so that `236` finds 236.8.
  const wholeParts = text.match(/\b\d{2,}(?=\.\d)/g) ?? [];
  return normalizeSearchText([...new Set([...text.split(' '), ...wholeParts])].join(' '));
}
