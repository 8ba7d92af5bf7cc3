import { isNearlyEqual } from '@/calculators/core/comparison';
import { UNITS } from '@/calculators/core/units';

import type { DisplayValue, Message, Quantity } from './displayValue';
import {
  formatInputNumber,
  formatMoney,
  formatNumber,
  MAXIMUM_SIGNIFICANT_DIGITS,
  RESULT_SIGNIFICANT_DIGITS,
  STEP_SIGNIFICANT_DIGITS,
  type NumberSeparators,
} from './formatNumber';
import type { Language } from './languages';
import { TRANSLATORS, type Translate } from './translator';

/** The phone's conventions, which apply in every language. */
export interface Region extends NumberSeparators {
  regionCode?: string | null;
  uses12HourClock?: boolean;
}

/** Turns language-free content into text for one language and one region. */
export interface Formatter {
  language: Language;
  region: Region;
  separators: NumberSeparators;
  t: Translate;
  formatValue: (value: DisplayValue) => string;
  /** `label: value`, with the punctuation of the language. */
  formatLabeledValue: (label: DisplayValue, value: DisplayValue) => string;
}

const NO_BREAK_SPACE = '\u00A0';
const BOUND_SYMBOLS = { atLeast: '≥', atMost: '≤' };

/** Rounds as a result, or to as many more digits as tell `value` from its `limits`. */
function formatRounded({ value, limits = [] }: Quantity, separators: NumberSeparators): string {
  const distinctLimits = limits.filter((limit) => !isNearlyEqual(value, limit));
  const hidesDifference = (digitCount: number) =>
    distinctLimits.some(
      (limit) =>
        formatNumber(limit, separators, digitCount) === formatNumber(value, separators, digitCount),
    );

  let digitCount = RESULT_SIGNIFICANT_DIGITS;
  while (hidesDifference(digitCount)) digitCount += 1;
  return formatNumber(value, separators, digitCount);
}

function formatDigits(quantity: Quantity, separators: NumberSeparators): string {
  const { value, style } = quantity;
  switch (style) {
    case 'money':
      return formatMoney(value, separators);
    case 'exact':
      return formatNumber(value, separators, MAXIMUM_SIGNIFICANT_DIGITS);
    case 'size':
      return formatInputNumber(value, separators.decimalSeparator);
    case 'operand':
      return formatNumber(value, separators, STEP_SIGNIFICANT_DIGITS);
    default:
      return formatRounded(quantity, separators);
  }
}

/** Formats the number of a quantity with its bound and sign, without its unit. */
export function formatAmount(quantity: Quantity, separators: NumberSeparators): string {
  const { value, bound, style } = quantity;
  const prefix = bound ? BOUND_SYMBOLS[bound] + NO_BREAK_SPACE : '';
  const sign = style === 'signed' && value > 0 ? '+' : '';
  return prefix + sign + formatDigits(quantity, separators);
}

export function appendUnit(amount: string, unit: Quantity['unit']): string {
  return unit ? amount + NO_BREAK_SPACE + UNITS[unit].symbol : amount;
}

export function createFormatter(language: Language, region: Region): Formatter {
  const { decimalSeparator, groupSeparator } = region;
  const separators = { decimalSeparator, groupSeparator };
  const t = TRANSLATORS[language];

  function formatMessage({ key, parameters }: Message): string {
    if (!parameters) return t(key);
    const entries = Object.entries(parameters).map(([name, value]): [string, string | number] => [
      name,
      name === 'count' && typeof value === 'number' ? value : formatValue(value),
    ]);
    return t(key, Object.fromEntries(entries));
  }

  function formatValue(value: DisplayValue): string {
    if (typeof value === 'string') return value;
    if (typeof value === 'number') return formatNumber(value, separators);
    if ('key' in value) return formatMessage(value);
    if ('items' in value) {
      return value.items.map(formatValue).join(value.separator ?? t('common.listSeparator'));
    }
    return appendUnit(formatAmount(value, separators), value.unit);
  }

  function formatLabeledValue(label: DisplayValue, value: DisplayValue): string {
    return formatValue(label) + t('common.labelSeparator') + formatValue(value);
  }

  return { language, region, separators, t, formatValue, formatLabeledValue };
}
