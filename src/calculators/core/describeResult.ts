import { createMessage, isQuantity, type DisplayValue, type Message } from '@/i18n/displayValue';
import { formatAmount, type Formatter } from '@/i18n/formatter';

import type { Check, Headline, Warning } from './result';
import { UNITS } from './units';

export function describeWarning({ key, parameters }: Warning): { title: Message; body: Message } {
  return {
    title: createMessage(`${key}.title`, parameters),
    body: createMessage(`${key}.body`, parameters),
  };
}

/** A warning that explains a failed check is a failure: it is shown and counted as one. */
export function getWarningStatus({ checkStatus }: Warning): 'fail' | 'warning' {
  return checkStatus === 'fail' ? 'fail' : 'warning';
}

export function describeCheck(check: Check): { value?: DisplayValue; caption?: Message } {
  const { value, limit, unit, bound } = check;
  const limitCaption =
    limit === null
      ? undefined
      : createMessage('common.result.limit', {
          limit: { value: limit, unit, limits: value === null ? [] : [value] },
        });
  return {
    value:
      value === null ? undefined : { value, unit, bound, limits: limit === null ? [] : [limit] },
    caption: check.caption ?? limitCaption,
  };
}

/** The headline value with its suffix, for places that show it in one size. */
export function describeHeadline({
  value,
  suffix,
}: Pick<Headline, 'value' | 'suffix'>): DisplayValue {
  return suffix === undefined ? value : { items: [value, suffix], separator: ' ' };
}

/** Separates the large part of a headline from the unit or suffix that follows it. */
export function splitHeadline(
  { value, suffix }: Pick<Headline, 'value' | 'suffix'>,
  { formatValue, separators }: Formatter,
): { amount: string; suffix?: string } {
  if (suffix !== undefined) return { amount: formatValue(value), suffix: formatValue(suffix) };
  if (!isQuantity(value)) return { amount: formatValue(value) };
  return {
    amount: formatAmount(value, separators),
    suffix: value.unit && UNITS[value.unit].symbol,
  };
}
