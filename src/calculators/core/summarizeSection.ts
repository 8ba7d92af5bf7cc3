import { createMessage, FACT_SEPARATOR, type DisplayValue } from '@/i18n/displayValue';
import type { DecimalSeparator } from '@/i18n/formatNumber';

import { resolveDynamic, type FormValues, type Section } from './fields';
import { listVisibleFields } from './formLayout';
import { validateField, type FieldInput } from './validateField';

function summarizeInput(
  { field, formValues, displayValue }: FieldInput,
  state: FormValues,
): DisplayValue[] {
  if (field.type !== 'number') return [displayValue];
  if (field.summaryKey) return [createMessage(field.summaryKey, { value: displayValue })];
  if (formValues[field.name] === field.defaultValue) return [];
  const label = createMessage(resolveDynamic(field.labelKey, state));
  const isSelfExplanatory = field.unit !== undefined && field.unit !== 'percent';
  return [isSelfExplanatory ? displayValue : { items: [label, displayValue], separator: '\u00A0' }];
}

/** The valid values of a section in one line, such as `Three-phase · 480 V · 60 Hz`. */
export function summarizeSection(
  section: Section,
  state: FormValues,
  decimalSeparator: DecimalSeparator,
): DisplayValue {
  const items = listVisibleFields(section, state).flatMap((field): DisplayValue[] => {
    const validation = validateField(field, state, decimalSeparator);
    if (!validation.ok || !validation.input) return [];
    return summarizeInput(validation.input, state);
  });
  return { items, separator: FACT_SEPARATOR };
}
