import { isNearlyEqual } from '@/calculators/core/comparison';
import { UNITS } from '@/calculators/core/units';

import type { DisplayValue, Message, Quantity } from './displayValue';
import {
  formatMoney,
  formatNumber,
  MAXIMUM_SIGNIFICANT_DIGITS,
  RESULT_SIGNIFICANT_DIGITS,
  STEP_SIGNIFICANT_DIGITS,
  type NumberSeparators,
} from './formatNumber';
import type { Language } from './languages';
import { TRANSLATORS, type Translate } from './translator';

/** Turns language-free content into text for one language and one region. */
export interface Formatter {
  language: Language;
  separators: NumberSeparators;
  t: Translate;
  formatValue: (value: DisplayValue) => string;
}

const NO_BREAK_SPACE = '\u00A0';
const BOUND_SYMBOLS = { atLeast: '≥', atMost: '≤' };

function selectSignificantDigits(quantity: Quantity, separators: NumberSeparators): number {
  const { value, limits = [], style } = quantity;
  if (style === 'exact') return MAXIMUM_SIGNIFICANT_DIGITS;
  if (style === 'operand') return STEP_SIGNIFICANT_DIGITS;
  const distinctLimits = limits.filter((limit) => !isNearlyEqual(value, limit));
  const hidesDifference = (digits: number) =>
    distinctLimits.some(
      (limit) =>
        formatNumber(limit, separators, digits) === formatNumber(value, separators, digits),
    );

  let significantDigits = RESULT_SIGNIFICANT_DIGITS;
  while (hidesDifference(significantDigits)) significantDigits += 1;
  return significantDigits;
}

/** Formats the number of a quantity with its bound and sign, without its unit. */
export function formatAmount(quantity: Quantity, separators: NumberSeparators): string {
  const { value, bound, style } = quantity;
  const digits =
    style === 'money'
      ? formatMoney(value, separators)
      : formatNumber(value, separators, selectSignificantDigits(quantity, separators));
  const sign = style === 'signed' && value > 0 ? '+' : '';
  return (bound ? BOUND_SYMBOLS[bound] + NO_BREAK_SPACE : '') + sign + digits;
}

export function appendUnit(amount: string, unit: Quantity['unit']): string {
  return unit ? amount + NO_BREAK_SPACE + UNITS[unit].symbol : amount;
}

export function createFormatter(language: Language, separators: NumberSeparators): Formatter {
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

  return { language, separators, t, formatValue };
}
