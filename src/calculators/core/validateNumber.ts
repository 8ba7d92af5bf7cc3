import { z } from 'zod';

import { createMessage, type Message } from '@/i18n/displayValue';
import { formatInputNumber, type DecimalSeparator } from '@/i18n/formatNumber';

import { RELATIVE_TOLERANCE } from './comparison';
import { convertUnit } from './convertUnit';
import type { NumberField } from './fields';
import { parseDecimal, type ParsedDecimal } from './parseDecimal';
import type { UnitId } from './units';

export interface NumberEntry {
  /** In the field's `unit`. */
  value: number;
  enteredValue: number;
  enteredUnit: UnitId | undefined;
}

export type NumberValidation = ({ ok: true } & NumberEntry) | { ok: false; message: Message };

const schemas = new WeakMap<NumberField, z.ZodNumber>();

function getSchema(field: NumberField): z.ZodNumber {
  const cachedSchema = schemas.get(field);
  if (cachedSchema) return cachedSchema;

  const { minimum, maximum } = field.range;
  const rangeSchema = z
    .number()
    .min(minimum - Math.abs(minimum) * RELATIVE_TOLERANCE)
    .max(maximum + Math.abs(maximum) * RELATIVE_TOLERANCE);
  const schema = field.isInteger ? rangeSchema.int() : rangeSchema;
  schemas.set(field, schema);
  return schema;
}

function describeParseError(
  parsed: Exclude<ParsedDecimal, { ok: true }>,
  text: string,
  decimalSeparator: DecimalSeparator,
): Message {
  if (parsed.code !== 'ambiguousNumber') return createMessage(`validation.${parsed.code}`);
  return createMessage('validation.ambiguousNumber', {
    text: text.trim(),
    groupedReading: formatInputNumber(parsed.groupedReading, decimalSeparator),
    decimalReading: formatInputNumber(parsed.decimalReading, decimalSeparator),
  });
}

function describeIssue(field: NumberField, entry: NumberEntry, issueCode?: string): Message {
  if (issueCode !== 'too_small' && issueCode !== 'too_big') {
    return createMessage('validation.notInteger');
  }
  const explanation = field.explainRangeError?.(entry.value);
  if (explanation) return explanation;

  const { minimum, maximum } = field.range;
  if (entry.value <= 0 && minimum > 0) return createMessage('validation.notPositive');

  const limit = issueCode === 'too_small' ? minimum : maximum;
  const unit = entry.enteredUnit;
  const value = field.unit && unit ? convertUnit(limit, field.unit, unit) : limit;
  return createMessage(
    issueCode === 'too_small' ? 'validation.belowMinimum' : 'validation.aboveMaximum',
    { limit: { value, unit, limits: [entry.enteredValue] } },
  );
}

/** Parses `text`, converts it from `unitValue` to the field's unit and checks its range. */
export function validateNumber(
  field: NumberField,
  text: string,
  unitValue: unknown,
  decimalSeparator: DecimalSeparator,
): NumberValidation {
  const parsed = parseDecimal(text, decimalSeparator);
  if (!parsed.ok) return { ok: false, message: describeParseError(parsed, text, decimalSeparator) };

  const allowedUnits = field.unitPicker?.units ?? [field.unit];
  const enteredUnit = allowedUnits.find((unit) => unit === (unitValue ?? field.unit));
  if (field.unit && !enteredUnit) {
    return { ok: false, message: createMessage('validation.unknownUnit') };
  }

  const value =
    field.unit && enteredUnit ? convertUnit(parsed.value, enteredUnit, field.unit) : parsed.value;
  const entry = { value, enteredValue: parsed.value, enteredUnit };
  const { error } = getSchema(field).safeParse(value);
  if (error) return { ok: false, message: describeIssue(field, entry, error.issues[0]?.code) };

  // A value inside the tolerance is clamped, so that a power factor can never exceed 1.
  const { minimum, maximum } = field.range;
  return { ok: true, ...entry, value: Math.min(Math.max(value, minimum), maximum) };
}
