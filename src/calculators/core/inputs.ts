import type { DecimalSeparator } from '@/i18n/formatNumber';

import type { ConductorSnapshot } from './conductor';
import { applyDefaults } from './defaults';
import { createFieldError, type FieldError } from './fieldError';
import {
  isFieldVisible,
  isSectionIncluded,
  type ChoiceField,
  type ConductorField,
  type Field,
  type FormValues,
  type NumberField,
  type Section,
  type TextField,
} from './fields';
import type { UnitId } from './units';
import { validateField, type FieldInput } from './validateField';

export interface SectionInput {
  section: Section;
  fieldInputs: FieldInput[];
}

function requireValue<Value>(value: Value | undefined, field: Field): Value {
  if (value === undefined) throw new Error(`Field "${field.name}" is hidden or optional`);
  return value;
}

/** Validated inputs, read by field. The `find` methods allow a hidden or empty field. */
export class CalculatorInputs {
  private readonly inputsByName: Map<string, FieldInput>;

  constructor(readonly sectionInputs: SectionInput[]) {
    const fieldInputs = sectionInputs.flatMap((sectionInput) => sectionInput.fieldInputs);
    this.inputsByName = new Map(fieldInputs.map((input) => [input.field.name, input]));
  }

  hasSection(section: Section): boolean {
    return this.sectionInputs.some((sectionInput) => sectionInput.section === section);
  }

  /** Returns the value in the field's `unit`. */
  findNumber(field: NumberField): number | undefined {
    return this.inputsByName.get(field.name)?.number?.value;
  }

  getNumber(field: NumberField): number {
    return requireValue(this.findNumber(field), field);
  }

  getEnteredUnit(field: NumberField): UnitId {
    return requireValue(this.inputsByName.get(field.name)?.number?.enteredUnit, field);
  }

  getText(field: TextField): string {
    return requireValue(this.inputsByName.get(field.name)?.text, field);
  }

  findChoice<Value extends string>(field: ChoiceField<Value>): Value | undefined {
    const text = this.inputsByName.get(field.name)?.text;
    return field.options.find(({ value }) => value === text)?.value;
  }

  getChoice<Value extends string>(field: ChoiceField<Value>): Value {
    return requireValue(this.findChoice(field), field);
  }

  /** Returns at least one conductor. */
  getConductors(field: ConductorField): ConductorSnapshot[] {
    return requireValue(this.inputsByName.get(field.name)?.conductors, field);
  }
}

/** Validates every visible field of every included section, in form order. */
export function validateInputs(
  sections: readonly Section[],
  formValues: FormValues,
  decimalSeparator: DecimalSeparator,
): { ok: true; inputs: CalculatorInputs } | { ok: false; errors: FieldError[] } {
  const values = applyDefaults(sections, formValues);
  const errors: FieldError[] = [];
  const sectionInputs: SectionInput[] = [];

  for (const section of sections) {
    if (!isSectionIncluded(section, values)) continue;
    const fieldInputs: FieldInput[] = [];
    for (const field of section.fields) {
      if (!isFieldVisible(field, values)) continue;
      const validation = validateField(field, values, decimalSeparator);
      if (!validation.ok) errors.push(createFieldError(field.name, validation.message));
      else if (validation.input) fieldInputs.push(validation.input);
    }
    sectionInputs.push({ section, fieldInputs });
  }
  return errors.length > 0
    ? { ok: false, errors }
    : { ok: true, inputs: new CalculatorInputs(sectionInputs) };
}
