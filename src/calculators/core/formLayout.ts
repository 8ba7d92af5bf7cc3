import {
  isFieldVisible,
  isSectionIncluded,
  type Field,
  type FormState,
  type Section,
} from './fields';

export function listVisibleFields(section: Section, state: FormState): Field[] {
  return section.fields.filter((field) => isFieldVisible(field, state));
}

/** The fields that take part in a calculation, in form order. */
export function listActiveFields(sections: readonly Section[], state: FormState): Field[] {
  return sections
    .filter((section) => isSectionIncluded(section, state))
    .flatMap((section) => listVisibleFields(section, state));
}

/** Pairs consecutive half-width fields; every other field has a row to itself. */
export function groupFieldsIntoRows(fields: readonly Field[], hasTwoColumns: boolean): Field[][] {
  const rows: Field[][] = [];
  for (const field of fields) {
    const lastRow = rows.at(-1);
    const hasOpenColumn = lastRow?.length === 1 && lastRow[0]?.isHalfWidth;
    if (hasTwoColumns && hasOpenColumn && field.isHalfWidth) lastRow.push(field);
    else rows.push([field]);
  }
  return rows;
}
