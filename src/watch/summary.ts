import { describeWarning, splitHeadline } from '@/calculators/core/describeResult';
import type { CalculationResult, CheckStatus, DataSource } from '@/calculators/core/result';
import { getCalculator } from '@/calculators/registry';
import type { Formatter } from '@/i18n/formatter';

/** Increase it, here and in both watch apps, when an older watch app would misread a summary. */
export const WATCH_SUMMARY_VERSION = 1;

const MAXIMUM_VALUE_COUNT = 3;

/** Already translated and formatted. The watch apps use each `code` only for colour and icon. */
export interface WatchSummary {
  version: typeof WATCH_SUMMARY_VERSION;
  title: string;
  headline: { label: string; amount: string; suffix?: string; caption: string };
  values: { label: string; text: string }[];
  status?: { code: CheckStatus; label: string };
  dataSource: { code: DataSource; label: string };
  /** The first warning, which is the safety warning where a calculator has one. */
  warning?: { title: string; body: string };
  moreWarningsNote?: string;
}

export function createWatchSummary(
  calculatorId: string,
  result: CalculationResult,
  formatter: Formatter,
): WatchSummary {
  const { t, formatValue } = formatter;
  const { headline, highlights, status, dataSource } = result;
  const [warning, ...otherWarnings] = result.warnings.map(describeWarning);
  const count = otherWarnings.length;

  return {
    version: WATCH_SUMMARY_VERSION,
    title: t(getCalculator(calculatorId).nameKey),
    headline: {
      label: formatValue(headline.label),
      ...splitHeadline(headline, formatter),
      caption: formatValue(headline.caption),
    },
    values: highlights
      .slice(0, MAXIMUM_VALUE_COUNT)
      .map(({ label, value }) => ({ label: formatValue(label), text: formatValue(value) })),
    status: status ? { code: status, label: t(`common.status.${status}`) } : undefined,
    dataSource: { code: dataSource, label: t(`common.dataSource.${dataSource}`) },
    warning: warning && { title: formatValue(warning.title), body: formatValue(warning.body) },
    moreWarningsNote: count > 0 ? t('watch.moreWarnings', { count }) : undefined,
  };
}
