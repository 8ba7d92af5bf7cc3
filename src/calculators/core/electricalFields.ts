import { createMessage, type Message } from '@/i18n/displayValue';

import type { PhaseCount } from './acFormulas';
import { isAbove, isNearlyEqual } from './comparison';
import { InvalidInputError } from './fieldError';
import type { ChoiceField, FormState, NumberField, Range, Suggestion } from './fields';
import type { ResultBuilder } from './ResultBuilder';

// Fields that several calculators share. Spread one to change its name, label or visibility.

/** The lower bound of a field that must be positive; it keeps every quotient finite. */
const SMALLEST_POSITIVE_INPUT = 1e-6;

export function createPositiveRange(maximum: number): Range {
  return { minimum: SMALLEST_POSITIVE_INPUT, maximum };
}

/** 10 GW, in kW, kVA or kvar. */
export const POWER_RANGE = createPositiveRange(10_000_000);

/** 220 and 230 V also exist line to line, so they get the suggestion but no warning. */
const LINE_TO_NEUTRAL_VOLTAGES = [
  { voltageV: 120, lineVoltageV: 208, isAlsoLineVoltage: false },
  { voltageV: 127, lineVoltageV: 220, isAlsoLineVoltage: false },
  { voltageV: 220, lineVoltageV: 380, isAlsoLineVoltage: true },
  { voltageV: 230, lineVoltageV: 400, isAlsoLineVoltage: true },
  { voltageV: 277, lineVoltageV: 480, isAlsoLineVoltage: false },
  { voltageV: 347, lineVoltageV: 600, isAlsoLineVoltage: false },
];

function findLineToNeutralVoltage(voltageV: number, phaseCount: unknown) {
  if (phaseCount !== '3') return undefined;
  return LINE_TO_NEUTRAL_VOLTAGES.find((entry) => isNearlyEqual(entry.voltageV, voltageV));
}

function suggestLineVoltage(voltageV: number, state: FormState): Suggestion | undefined {
  const entry = findLineToNeutralVoltage(voltageV, state.phaseCount);
  if (!entry) return undefined;
  const voltage = { value: voltageV, unit: 'V' } as const;
  return {
    message: createMessage('form.lineVoltageSuggestion', { voltage }),
    value: entry.lineVoltageV,
  };
}

export function warnOfLineToNeutralVoltage(
  builder: ResultBuilder,
  phaseCount: PhaseCount,
  voltageV: number,
): void {
  const entry = findLineToNeutralVoltage(voltageV, phaseCount);
  if (!entry || entry.isAlsoLineVoltage) return;
  builder.addWarning('form.warnings.lineToNeutralVoltage', {
    voltage: { value: voltageV, unit: 'V' },
    lineVoltage: { value: entry.lineVoltageV, unit: 'V' },
  });
}

/** Applies the maximum of `solvedField` to a solved value, and reports an excess on `errorField`. */
export function assertSolvedValueInRange(
  value: number,
  solvedField: NumberField,
  errorField: NumberField,
): void {
  const { unit, range } = solvedField;
  if (!isAbove(value, range.maximum)) return;
  throw new InvalidInputError(
    errorField,
    createMessage('validation.solvedValueTooLarge', {
      value: { value, unit, limits: [range.maximum] },
      limit: { value: range.maximum, unit },
    }),
  );
}

function explainPowerFactorError(value: number): Message | undefined {
  if (value > 0 && value < 1) return undefined;
  const isLikelyPercent = value >= 10 && value <= 100;
  return isLikelyPercent
    ? createMessage('validation.powerFactorAsPercent', { suggestion: value / 100 })
    : createMessage('validation.powerFactorRange');
}

export function describePhaseCount(phaseCount: PhaseCount): Message {
  return createMessage(phaseCount === '3' ? 'form.threePhase' : 'form.singlePhase');
}

export const phaseCountField: ChoiceField<PhaseCount> = {
  type: 'choice',
  name: 'phaseCount',
  labelKey: 'form.phaseCount',
  control: 'segments',
  options: [
    { value: '1', label: describePhaseCount('1') },
    { value: '3', label: describePhaseCount('3') },
  ],
};

/** A plain voltage, such as a nameplate or DC value. */
export const voltageField: NumberField = {
  type: 'number',
  name: 'voltage',
  labelKey: 'form.voltage',
  unit: 'V',
  unitPicker: { units: ['V', 'kV'], symbol: 'V' },
  range: createPositiveRange(1_000_000),
};

/** The voltage of a supply whose `phaseCount` is on the same form. */
export const supplyVoltageField: NumberField = {
  ...voltageField,
  labelKey: (state) => (state.phaseCount === '3' ? 'form.lineVoltage' : 'form.voltage'),
  shortcuts: [120, 208, 240, 277, 400, 480],
  getSuggestion: suggestLineVoltage,
};

export const currentField: NumberField = {
  type: 'number',
  name: 'current',
  labelKey: 'form.current',
  unit: 'A',
  unitPicker: { units: ['mA', 'A', 'kA'], symbol: 'I' },
  range: createPositiveRange(100_000),
};

export const powerFactorField: NumberField = {
  type: 'number',
  name: 'powerFactor',
  labelKey: 'form.powerFactor',
  range: createPositiveRange(1),
  explainRangeError: explainPowerFactorError,
};

export const activePowerField: NumberField = {
  type: 'number',
  name: 'activePower',
  labelKey: 'form.activePower',
  unit: 'kW',
  unitPicker: { units: ['W', 'kW', 'MW'], symbol: 'P' },
  range: POWER_RANGE,
};

export const apparentPowerField: NumberField = {
  type: 'number',
  name: 'apparentPower',
  labelKey: 'form.apparentPower',
  unit: 'kVA',
  unitPicker: { units: ['VA', 'kVA', 'MVA'], symbol: 'S' },
  range: POWER_RANGE,
};

function explainImpedanceError(value: number): Message | undefined {
  const isLikelyPerUnit = value >= 0.01 && value <= 0.25;
  return isLikelyPerUnit
    ? createMessage('validation.impedancePerUnit', { suggestion: 100 * value })
    : undefined;
}

/** The short-circuit impedance on a transformer's nameplate. */
export const impedanceField: NumberField = {
  type: 'number',
  name: 'impedancePercent',
  labelKey: 'transformer.impedance',
  unit: 'percent',
  range: { minimum: 0.5, maximum: 50 },
  explainRangeError: explainImpedanceError,
};
