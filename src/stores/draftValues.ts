import { applyDefaults, getFieldDefaults } from '@/calculators/core/defaults';
import {
  getUnitFieldName,
  isFieldVisible,
  type Field,
  type FormValues,
  type Section,
} from '@/calculators/core/fields';
import { listActiveFields } from '@/calculators/core/formLayout';
import type { DecimalSeparator } from '@/i18n/formatNumber';

import {
  createReferences,
  listConductorFields,
  parseReferences,
  serializeReferences,
} from './draftConductors';
import type { Draft } from './draftStore';
import type { Settings } from './settings';

function listFields(sections: readonly Section[]): Field[] {
  return sections.flatMap((section) => section.fields);
}

/** Turns stored or example values, which have dot decimals, into what the user would type. */
export function convertToDraft(
  sections: readonly Section[],
  formValues: FormValues,
  decimalSeparator: DecimalSeparator,
): Draft {
  const values = applyDefaults(sections, formValues);
  const numberFields = listFields(sections).filter((field) => field.type === 'number');
  const draft: Draft = {};
  for (const [name, value] of Object.entries(values)) {
    if (typeof value === 'boolean') draft[name] = value;
    if (typeof value !== 'string') continue;
    const isNumber = numberFields.some((field) => field.name === name);
    draft[name] = isNumber ? value.replace('.', decimalSeparator) : value;
  }
  for (const field of listConductorFields(sections)) {
    draft[field.name] = serializeReferences(createReferences(field, formValues[field.name]));
  }
  return draft;
}

function getAllowedValues(field: Field): [name: string, allowedValues: readonly string[]][] {
  if (field.type === 'choice') return [[field.name, field.options.map(({ value }) => value)]];
  if (field.type === 'number' && field.unitPicker) {
    return [[getUnitFieldName(field), field.unitPicker.units]];
  }
  return [];
}

/** Gives newly visible fields their defaults, and replaces choices that are no longer offered. */
export function completeDraft(
  sections: readonly Section[],
  draft: Draft,
  decimalSeparator: DecimalSeparator,
): Draft {
  const completed = { ...draft };
  for (const field of listFields(sections)) {
    if (!isFieldVisible(field, completed)) continue;
    for (const [name, allowedValues] of getAllowedValues(field)) {
      if (!allowedValues.some((value) => value === completed[name])) completed[name] = undefined;
    }
    for (const [name, value] of getFieldDefaults(field)) {
      completed[name] ??= field.type === 'number' ? value?.replace('.', decimalSeparator) : value;
    }
  }
  return completed;
}

/** Sets the unit of each empty length or temperature field from `settings`. */
export function applyPreferredUnits(
  sections: readonly Section[],
  draft: Draft,
  { lengthUnit, unitSystem }: Settings,
): Draft {
  const units = { length: lengthUnit, temperature: unitSystem === 'imperial' ? 'degF' : 'degC' };
  const updated = { ...draft };
  for (const field of listFields(sections)) {
    if (field.type !== 'number' || !field.unitPicker?.preference || draft[field.name]) continue;
    updated[getUnitFieldName(field)] = units[field.unitPicker.preference];
  }
  return updated;
}

/** Equal for two drafts exactly if the fields that take part in the calculation are equal. */
export function getDraftFingerprint(sections: readonly Section[], draft: Draft): string {
  return JSON.stringify(
    listActiveFields(sections, draft).map((field) => [
      field.name,
      field.type === 'conductor'
        ? parseReferences(draft[field.name]).map(({ digest }) => digest)
        : (draft[field.name] ?? ''),
      field.type === 'number' && draft[field.name] ? draft[getUnitFieldName(field)] : undefined,
    ]),
  );
}

/** True if nothing but defaults has been typed into any field, visible or not. */
export function isDraftBlank(sections: readonly Section[], draft: Draft): boolean {
  return listFields(sections).every((field) => {
    const text = String(draft[field.name] ?? '').replace(',', '.');
    if (field.type === 'choice' || text === '') return true;
    return field.type === 'number' && text === field.defaultValue;
  });
}

/** Returns `text` with its sign reversed, for keypads that have no minus key. */
export function toggleSign(text: string): string {
  const trimmed = text.trim();
  return /^[-−–－]/.test(trimmed) ? trimmed.slice(1) : `-${trimmed.replace(/^[+＋]/, '')}`;
}
