import type { DecimalSeparator } from '@/i18n/formatNumber';

import { InvalidInputError, type FieldError } from './core/fieldError';
import type { FormValues } from './core/fields';
import { validateInputs } from './core/inputs';
import type { CalculationResult } from './core/result';
import { getCalculator } from './registry';

export type CalculationOutcome =
  { ok: true; result: CalculationResult } | { ok: false; errors: FieldError[] };

/**
 * Validates `formValues` and calculates. Omitted fields take their defaults and hidden fields are
 * ignored. Throws for an unknown `calculatorId`.
 */
export function runCalculator(
  calculatorId: string,
  formValues: FormValues,
  options: { decimalSeparator: DecimalSeparator },
): CalculationOutcome {
  const definition = getCalculator(calculatorId);
  const validation = validateInputs(definition.sections, formValues, options.decimalSeparator);
  if (!validation.ok) return validation;

  try {
    return { ok: true, result: definition.calculateResult(validation.inputs) };
  } catch (error) {
    if (error instanceof InvalidInputError) return { ok: false, errors: [error.fieldError] };
    throw error;
  }
}
