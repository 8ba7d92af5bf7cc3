import type { DecimalSeparator } from '@/i18n/formatNumber';

export type ParsedDecimal =
  | { ok: true; value: number }
  | { ok: false; code: 'required' | 'notNumeric' }
  | { ok: false; code: 'ambiguousNumber'; groupedReading: number; decimalReading: number };

const MAXIMUM_TEXT_LENGTH = 40;
const FULL_WIDTH_OFFSET = 0xfee0;
const UNGROUPED_PATTERN = /^(\d*)(?:([.,])(\d*))?$/;
/** Thousands (1,250,000) or Indian grouping with commas (12,50,000), then an optional fraction. */
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([., '])(?:\d{3}\2)*\d{3}|[1-9]\d?,(?:\d{2},)+\d{3})(?:([.,])(\d+))?$/;

/** NFKC is not used here because it would turn `10²` into `102`. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(/[＋-９]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[\u200B\u200E\u200F\u202A-\u202E]/g, '')
    .replace(/。/g, '.')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s/g, ' ')
    .trim();
}

/**
 * Parses a number typed with either decimal separator. A single separator that is not
 * `decimalSeparator` and could be a thousands separator (`1,250`) is reported as ambiguous.
 */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): ParsedDecimal {
  const normalized = normalizeCharacters(text);
  if (normalized === '') return { ok: false, code: 'required' };
  if (normalized.length > MAXIMUM_TEXT_LENGTH || !/\d/.test(normalized)) {
    return { ok: false, code: 'notNumeric' };
  }

  const sign = normalized.startsWith('-') ? '-' : '';
  const unsigned = normalized.replace(/^[+-] ?/, '');
  // Adding 0 turns −0 into 0.
  const joinParts = (whole: string, fraction = '') => Number(`${sign}0${whole}.${fraction}`) + 0;

  const ungrouped = UNGROUPED_PATTERN.exec(unsigned);
  if (ungrouped) {
    const [, whole = '', separator, fraction = ''] = ungrouped;
    const value = joinParts(whole, fraction);
    const couldBeGrouping = /^\d{1,3}$/.test(whole) && whole !== '0' && fraction.length === 3;
    if (couldBeGrouping && separator !== decimalSeparator) {
      const groupedReading = joinParts(whole + fraction);
      return { ok: false, code: 'ambiguousNumber', groupedReading, decimalReading: value };
    }
    return { ok: true, value };
  }

  const [, groupedWhole, groupSeparator = ',', separator, fraction] =
    GROUPED_PATTERN.exec(unsigned) ?? [];
  if (groupedWhole === undefined || separator === groupSeparator) {
    return { ok: false, code: 'notNumeric' };
  }
  return { ok: true, value: joinParts(groupedWhole.replace(/\D/g, ''), fraction) };
}
