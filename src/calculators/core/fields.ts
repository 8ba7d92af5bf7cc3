import type { DisplayValue, Message } from '@/i18n/displayValue';
import type { TranslationKey } from '@/i18n/translationKeys';
import type { IconName } from '@/theme/icons';

import type { ConductorSnapshot } from './conductor';
import type { UnitId } from './units';

export type FormValue = string | boolean | ConductorSnapshot | ConductorSnapshot[];
export type FormValues = Record<string, FormValue | undefined>;

/** Raw form state as conditions see it. They compare choices and switches, nothing else. */
export type FormState = Readonly<Record<string, unknown>>;

/** A constant, or a function of the form state. */
export type Dynamic<Value> = Value | ((state: FormState) => Value);

interface FieldBase {
  /** Fields may share a name if at most one of them is visible at a time. */
  name: string;
  labelKey: Dynamic<TranslationKey>;
  hintKey?: Dynamic<TranslationKey | undefined>;
  /** May depend only on fields that come earlier in the definition. */
  isVisible?: (state: FormState) => boolean;
  /** Two consecutive half-width fields share a row where there is room. */
  isHalfWidth?: boolean;
}

/** Inclusive bounds, in the field's `unit`. */
export interface Range {
  minimum: number;
  maximum: number;
}

export interface Suggestion {
  message: Message;
  /** The replacement, in the field's `unit`. */
  value: number;
}

export interface NumberField extends FieldBase {
  type: 'number';
  range: Range;
  /** The unit that the calculation receives, and the default of `<name>Unit`. */
  unit?: UnitId;
  /** The choices of `<name>Unit`. A conversion to `unit` is added to the steps as `symbol`. */
  unitPicker?: { units: readonly UnitId[]; symbol: string; preference?: 'length' | 'temperature' };
  /** Written with a dot decimal separator. */
  defaultValue?: string;
  isOptional?: Dynamic<boolean>;
  isInteger?: boolean;
  /** A short text with `{{value}}` for a folded section. Without it, a default is not listed. */
  summaryKey?: TranslationKey;
  /** One-tap values, in `unit`. */
  shortcuts?: readonly number[];
  /** Replaces the generic message for a value outside `range` with its likely cause. */
  explainRangeError?: (value: number) => Message | undefined;
  getSuggestion?: (value: number, state: FormState) => Suggestion | undefined;
}

/** Text that is not a decimal number, such as the AWG size `1/0`. */
export interface TextField extends FieldBase {
  type: 'text';
  shortcuts?: readonly string[];
  getError: (text: string) => Message | undefined;
}

export interface ChoiceOption<Value extends string = string> {
  value: Value;
  label: DisplayValue;
  description?: DisplayValue;
}

export interface ChoiceField<Value extends string = string> extends FieldBase {
  type: 'choice';
  options: readonly ChoiceOption<Value>[];
  /** `segments` for two or three short options, `chips` for a few, `picker` for a long list. */
  control: 'segments' | 'chips' | 'picker';
  defaultValue?: Value;
  isOptional?: boolean;
  /** The field whose meaning depends on this choice, and which is emptied when it changes. */
  dependentName?: string;
  /** Adds a button that exchanges this value with that of the named field. */
  swapWith?: string;
}

export interface ConductorField extends FieldBase {
  type: 'conductor';
  /** `single` holds one snapshot; `multiple` (picked rows) and `pack` (a filter) hold an array. */
  selection: 'single' | 'multiple' | 'pack';
  maximumCount?: number;
}

export type Field = NumberField | TextField | ChoiceField | ConductorField;

export interface SectionSwitch {
  /** The boolean form value that includes the section, such as `hasSupply`. */
  name: string;
  descriptionKey: TranslationKey;
  /** Includes the section whatever the switch says. */
  isForced?: (state: FormState) => boolean;
}

/** Without `heading` a section is always open; with it, the section folds to a summary row. */
export interface Section {
  heading?: { titleKey: TranslationKey; icon: IconName; switch?: SectionSwitch };
  fields: readonly Field[];
}

export function resolveDynamic<Value extends string | boolean | undefined>(
  value: Dynamic<Value>,
  state: FormState,
): Value {
  return typeof value === 'function' ? value(state) : value;
}

export function getUnitFieldName(field: NumberField): string {
  return `${field.name}Unit`;
}

export function isSectionIncluded(section: Section, state: FormState): boolean {
  const sectionSwitch = section.heading?.switch;
  if (!sectionSwitch) return true;
  return state[sectionSwitch.name] === true || (sectionSwitch.isForced?.(state) ?? false);
}

export function isFieldVisible(field: Field, state: FormState): boolean {
  return field.isVisible?.(state) ?? true;
}
