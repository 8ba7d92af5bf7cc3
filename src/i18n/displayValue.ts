import type { UnitId } from '@/calculators/core/units';

import type { TranslationKey } from './translationKeys';

export const QUANTITY_STYLES = ['signed', 'exact', 'size', 'operand', 'money'] as const;

/** An unrounded number with what is needed to display it. */
export interface Quantity {
  value: number;
  unit?: UnitId;
  /** The true value is at least or at most `value`; displayed with ≥ or ≤. */
  bound?: 'atLeast' | 'atMost';
  /** Adds digits until `value` no longer displays as equal to a limit that it differs from. */
  limits?: readonly number[];
  /**
   * `signed` prefixes positive values with +; `exact` does not round; `size` neither rounds nor
   * groups; `operand` has the digits of a step; `money` has two decimals.
   */
  style?: (typeof QUANTITY_STYLES)[number];
}

/** A translatable text. A numeric `count` parameter selects the plural form. */
export interface Message {
  key: TranslationKey;
  parameters?: MessageParameters;
}

export type MessageParameters = Record<string, DisplayValue>;

/** Values joined by `separator`, or by the language's list separator if it is omitted. */
export interface ValueList {
  items: readonly DisplayValue[];
  separator?: string;
}

/** Language-free content. A string is shown verbatim; a number is a quantity without a unit. */
export type DisplayValue = string | number | Quantity | Message | ValueList;

/** Separates the facts of a caption. A line can break after the dot, but not before it. */
export const FACT_SEPARATOR = '\u00A0· ';

export function createMessage(key: TranslationKey, parameters?: MessageParameters): Message {
  return parameters ? { key, parameters } : { key };
}

export function isQuantity(value: DisplayValue): value is Quantity {
  return typeof value === 'object' && 'value' in value;
}
