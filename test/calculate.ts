import { runCalculator } from '@/calculators';
import { createFormatter } from '@/i18n/formatter';

export const DOT_SEPARATORS = { decimalSeparator: '.', groupSeparator: ',' } as const;
export const COMMA_SEPARATORS = { decimalSeparator: ',', groupSeparator: '.' } as const;

/** Returns the result of inputs that are expected to be valid. */
export function calculateResult(calculatorId, formValues, decimalSeparator = '.') {
  const outcome = runCalculator(calculatorId, formValues, { decimalSeparator });
  if (!outcome.ok) throw new Error(`Unexpected errors: ${JSON.stringify(outcome.errors)}`);
  return outcome.result;
}

/** Returns the errors of inputs that are expected to be refused. */
export function calculateErrors(calculatorId, formValues, decimalSeparator = '.') {
  const outcome = runCalculator(calculatorId, formValues, { decimalSeparator });
  if (outcome.ok) throw new Error(`Expected errors for ${JSON.stringify(formValues)}`);
  return outcome.errors;
}

export function getWarningCodes(result) {
  return result.warnings.map(({ code }) => code);
}

export function getCheckStatus(result, checkId) {
  return result.checks.find(({ id }) => id === checkId)?.status;
}

/** Formats a display value, with no-break spaces replaced by plain ones. */
export function formatText(displayValue, language = 'en') {
  return createFormatter(language, DOT_SEPARATORS)
    .formatValue(displayValue)
    .replace(/\u00A0/g, ' ');
}
