import { createMessage, type DisplayValue } from '@/i18n/displayValue';
import type { DecimalSeparator } from '@/i18n/formatNumber';

import { resolveDynamic, type FormValues, type Section } from './fields';
import { listVisibleFields } from './formLayout';
import { validateField } from './validateField';

/** The valid values of a section in one line, such as `Three-phase · 480 V · 60 Hz`. */
export function summarizeSection(
  section: Section,
  state: FormValues,
  decimalSeparator: DecimalSeparator,
): DisplayValue {
  const items = listVisibleFields(section, state).flatMap((field): DisplayValue[] => {
    const validation = validateField(field, state, decimalSeparator);
    if (!validation.ok || !validation.input) return [];
    const { displayValue } = validation.input;
    if (field.type !== 'number' || (field.unit && field.unit !== 'percent')) return [displayValue];
    // A bare number or percentage means nothing without its label.
    const label = createMessage(resolveDynamic(field.labelKey, state));
    return [{ items: [label, displayValue], separator: ' ' }];
  });
  return { items, separator: ' · ' };
}
