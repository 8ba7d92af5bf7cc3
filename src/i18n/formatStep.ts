import type { Step } from '@/calculators/core/result';

import { formatNumber, STEP_SIGNIFICANT_DIGITS, type NumberSeparators } from './formatNumber';
import { appendUnit } from './formatter';

export interface FormattedStep {
  /** `Q_1 − Q_2`; pass it to `splitSubscripts` for display. */
  formula: string;
  /** `Q_c = Q_1 − Q_2` */
  equation: string;
  /** `401.14 − 164.342` */
  substitution: string;
  /** `236.798 kvar` */
  value: string;
}

export interface FormulaSegment {
  text: string;
  isSubscript: boolean;
}

const IDENTIFIER_PATTERN = /[A-Za-zΑ-ω][A-Za-z0-9Α-ω_]*/g;

/** With a decimal comma, constants take the comma and function arguments a semicolon. */
function localizeFormula(formula: string, { decimalSeparator }: NumberSeparators): string {
  return decimalSeparator === ',' ? formula.replace(/,/g, ';').replace(/\./g, ',') : formula;
}

/** Joins each operator to its right operand, so that a wrapped line starts with the operator. */
function bindOperators(formula: string): string {
  return formula.replace(/ ([+−×÷]) /g, ' $1\u00A0');
}

export function formatStep(step: Step, separators: NumberSeparators): FormattedStep {
  const formula = bindOperators(localizeFormula(step.formula, separators));
  // Operands are not grouped, so that the line can be keyed into a calculator as printed.
  const operandSeparators = { ...separators, groupSeparator: '' };
  const substitution = formula.replace(IDENTIFIER_PATTERN, (identifier) => {
    const operand = step.operands[identifier];
    if (operand === undefined) return identifier;
    const text = formatNumber(operand, operandSeparators, STEP_SIGNIFICANT_DIGITS);
    return operand < 0 ? `(${text})` : text;
  });
  return {
    formula,
    equation: `${step.symbol} = ${formula}`,
    substitution,
    value: appendUnit(formatNumber(step.value, separators, STEP_SIGNIFICANT_DIGITS), step.unit),
  };
}

/** Splits `Q_c = Q_1` at each underscore into normal and subscript segments. */
export function splitSubscripts(formula: string): FormulaSegment[] {
  return formula
    .split(/_([A-Za-z0-9]+)/)
    .map((text, index) => ({ text, isSubscript: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}
