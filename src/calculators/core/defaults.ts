import { getUnitFieldName, isFieldVisible, type Field, type Section } from './fields';

export function getFieldDefaults(field: Field): [name: string, value: string | undefined][] {
  if (field.type === 'choice') return [[field.name, field.defaultValue]];
  if (field.type !== 'number') return [];
  return [
    [field.name, field.defaultValue],
    [getUnitFieldName(field), field.unitPicker && field.unit],
  ];
}

/** Gives each visible field that `values` omits its default, with dot decimals. */
export function applyDefaults<Value>(
  sections: readonly Section[],
  values: Record<string, Value | undefined>,
): Record<string, Value | string | undefined> {
  const state: Record<string, Value | string | undefined> = { ...values };
  for (const field of sections.flatMap((section) => section.fields)) {
    if (!isFieldVisible(field, state)) continue;
    for (const [name, defaultValue] of getFieldDefaults(field)) {
      if (defaultValue !== undefined) state[name] ??= defaultValue;
    }
  }
  return state;
}
