import { describePackName } from '@/cable-packs/examplePack';
import { createMessage, type DisplayValue, type Message } from '@/i18n/displayValue';
import { formatInputNumber, type DecimalSeparator } from '@/i18n/formatNumber';

import { describeConductor, type Conductor, type ConductorSnapshot } from './conductor';
import {
  getUnitFieldName,
  resolveDynamic,
  type ChoiceField,
  type ConductorField,
  type Field,
  type FormState,
  type FormValues,
  type NumberField,
  type TextField,
} from './fields';
import { validateNumber, type NumberEntry } from './validateNumber';

/** The validated content of one field. */
export interface FieldInput {
  field: Field;
  /** The field's normalized form values. */
  formValues: FormValues;
  displayValue: DisplayValue;
  number?: NumberEntry;
  text?: string;
  conductors?: ConductorSnapshot[];
}

/** `input` is undefined for an optional field that was left empty. */
export type FieldValidation = { ok: true; input?: FieldInput } | { ok: false; message: Message };

function getText(state: FormState, name: string): string {
  const value = state[name];
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function validateNumberField(
  field: NumberField,
  state: FormState,
  decimalSeparator: DecimalSeparator,
): FieldValidation {
  const text = getText(state, field.name);
  if (text === '' && resolveDynamic(field.isOptional ?? false, state)) return { ok: true };

  const unitName = getUnitFieldName(field);
  const validation = validateNumber(field, text, state[unitName], decimalSeparator);
  if (!validation.ok) return validation;

  const { enteredValue, enteredUnit } = validation;
  const formValues: FormValues = { [field.name]: formatInputNumber(enteredValue, '.') };
  if (field.unitPicker) formValues[unitName] = enteredUnit;
  const displayValue: DisplayValue = { value: enteredValue, unit: enteredUnit, style: 'exact' };
  return { ok: true, input: { field, formValues, displayValue, number: validation } };
}

function validateTextField(field: TextField, state: FormState): FieldValidation {
  const text = getText(state, field.name);
  const message = text === '' ? createMessage('validation.required') : field.getError(text);
  if (message) return { ok: false, message };
  return {
    ok: true,
    input: { field, formValues: { [field.name]: text }, displayValue: text, text },
  };
}

function validateChoiceField(field: ChoiceField, state: FormState): FieldValidation {
  const text = getText(state, field.name);
  if (text === '' && field.isOptional) return { ok: true };

  const option = field.options.find(({ value }) => value === text);
  if (!option) return { ok: false, message: createMessage('validation.choiceRequired') };
  const formValues = { [field.name]: text };
  return { ok: true, input: { field, formValues, displayValue: option.label, text } };
}

type OptionalRating = 'reactanceOhmPerKm' | 'ampacityA';
type PartialSnapshot = Omit<ConductorSnapshot, OptionalRating> &
  Partial<Pick<Conductor, OptionalRating>>;

/** Gives an omitted reactance or ampacity the value null, which marks it as missing. */
function completeConductor(conductor: PartialSnapshot): ConductorSnapshot {
  const { reactanceOhmPerKm = null, ampacityA = null } = conductor;
  return { ...conductor, reactanceOhmPerKm, ampacityA };
}

function hasValidRatings({ resistanceOhmPerKm, reactanceOhmPerKm, ampacityA }: Conductor): boolean {
  const isPositive = (value: number) => Number.isFinite(value) && value > 0;
  return (
    isPositive(resistanceOhmPerKm) &&
    (reactanceOhmPerKm === null || reactanceOhmPerKm === 0 || isPositive(reactanceOhmPerKm)) &&
    (ampacityA === null || isPositive(ampacityA))
  );
}

function validateConductorField(field: ConductorField, values: FormValues): FieldValidation {
  const value = values[field.name];
  const conductors =
    value && typeof value === 'object' ? [value].flat().map(completeConductor) : [];
  const [firstConductor] = conductors;
  if (!firstConductor || !conductors.every(hasValidRatings)) {
    const key =
      field.selection === 'pack' ? 'validation.packRequired' : 'validation.conductorRequired';
    return { ok: false, message: createMessage(key) };
  }

  const limit = field.selection === 'single' ? 1 : (field.maximumCount ?? Infinity);
  if (conductors.length > limit) {
    return { ok: false, message: createMessage('validation.tooManyConductors', { limit }) };
  }
  const displayValue =
    field.selection === 'pack'
      ? describePackName(firstConductor)
      : { items: conductors.map(describeConductor) };
  const formValues = { [field.name]: value };
  return { ok: true, input: { field, formValues, displayValue, conductors } };
}

export function validateField(
  field: Field,
  values: FormValues,
  decimalSeparator: DecimalSeparator,
): FieldValidation {
  switch (field.type) {
    case 'number':
      return validateNumberField(field, values, decimalSeparator);
    case 'text':
      return validateTextField(field, values);
    case 'choice':
      return validateChoiceField(field, values);
    case 'conductor':
      return validateConductorField(field, values);
  }
}
