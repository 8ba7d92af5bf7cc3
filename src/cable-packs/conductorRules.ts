import {
  calculateAwgAreaMm2,
  calculateKcmilAreaMm2,
  formatAwgLabel,
  parseAwgNumber,
  type SizeSystem,
} from '@/calculators/core/conductor';
import type { NumberField } from '@/calculators/core/fields';
import { validateNumber } from '@/calculators/core/validateNumber';
import { createMessage, type Message } from '@/i18n/displayValue';
import { formatInputNumber, type DecimalSeparator } from '@/i18n/formatNumber';

// The rules of each value of a conductor row, shared by the editor and the importer.

export const IMPEDANCE_UNITS = ['ohmPerKm', 'ohmPerKft'] as const;

export type ImpedanceUnit = (typeof IMPEDANCE_UNITS)[number];
export type Validation<Value> = { ok: true; value: Value } | { ok: false; message: Message };

export const ROW_LABEL_KEYS = {
  size: 'packs.row.size',
  resistance: 'cables.resistance',
  reactance: 'cables.reactance',
  ampacity: 'cables.ampacity',
} as const;

function defineNumber(
  name: keyof typeof ROW_LABEL_KEYS,
  rule: Pick<NumberField, 'range' | 'unit' | 'unitPicker'>,
): NumberField {
  return { type: 'number', name, labelKey: ROW_LABEL_KEYS[name], ...rule };
}

const NUMBER_FIELDS = {
  resistance: defineNumber('resistance', {
    range: { minimum: 0.0001, maximum: 10_000 },
    unit: 'ohmPerKm',
    unitPicker: { units: IMPEDANCE_UNITS, symbol: 'R' },
  }),
  reactance: defineNumber('reactance', {
    range: { minimum: 0, maximum: 100 },
    unit: 'ohmPerKm',
    unitPicker: { units: IMPEDANCE_UNITS, symbol: 'X' },
  }),
  ampacity: defineNumber('ampacity', { range: { minimum: 0.001, maximum: 100_000 }, unit: 'A' }),
  mm2: defineNumber('size', { range: { minimum: 0.001, maximum: 10_000 }, unit: 'mm2' }),
  kcmil: defineNumber('size', { range: { minimum: 0.01, maximum: 20_000 }, unit: 'kcmil' }),
};

/** Returns R and X in Ω/km, whichever `unit` they were entered in. */
export function validateQuantity(
  quantity: keyof typeof NUMBER_FIELDS,
  text: string,
  decimalSeparator: DecimalSeparator,
  unit?: ImpedanceUnit,
): Validation<number> {
  return validateNumber(NUMBER_FIELDS[quantity], text, unit, decimalSeparator);
}

/** As `validateQuantity`, but empty text is valid and gives null. */
export function validateOptionalQuantity(
  ...parameters: Parameters<typeof validateQuantity>
): Validation<number | null> {
  const [, text] = parameters;
  return text.trim() === '' ? { ok: true, value: null } : validateQuantity(...parameters);
}

/** A unit that people write after a size, as in `250 MCM`. */
const SIZE_SUFFIXES: Record<SizeSystem, RegExp> = {
  AWG: /awg$/i,
  kcmil: /(kcmil|mcm)$/i,
  mm2: /mm ?\^?[2²]$/i,
};

/** Returns the canonical label of a size, such as `2/0` for `00`, and its area. */
export function validateSize(
  text: string,
  sizeSystem: SizeSystem,
  decimalSeparator: DecimalSeparator,
): Validation<{ sizeLabel: string; areaMm2: number }> {
  const label = text.trim().replace(SIZE_SUFFIXES[sizeSystem], '').trim();
  if (label === '') return { ok: false, message: createMessage('validation.required') };

  if (sizeSystem === 'AWG') {
    const awgNumber = parseAwgNumber(label);
    if (awgNumber === undefined) {
      return { ok: false, message: createMessage('packs.errors.invalidAwgSize') };
    }
    const value = { sizeLabel: formatAwgLabel(awgNumber), areaMm2: calculateAwgAreaMm2(awgNumber) };
    return { ok: true, value };
  }

  const size = validateQuantity(sizeSystem, label, decimalSeparator);
  if (!size.ok) return size;
  const areaMm2 = sizeSystem === 'kcmil' ? calculateKcmilAreaMm2(size.value) : size.value;
  return { ok: true, value: { sizeLabel: formatInputNumber(size.value, '.'), areaMm2 } };
}
