import { all, create } from 'mathjs';

import { formatStep } from '@/i18n/formatStep';

// With `predictable`, a value outside a function's domain gives NaN instead of a complex number.
const { compile } = create(all, { predictable: true });

const PRINTED_DIGIT_COUNT = 6;
/** The calculators treat values this close as equal. */
const COMPARISON_TOLERANCE = 1e-9;
const FUNCTION_NAMES = /\b(sin|cos|tan|acos|atan|log|abs|ceil|floor|min|max)\(/g;

/** Rewrites printed notation in the syntax of mathjs. */
function compileExpression(text) {
  return compile(
    text
      .replaceAll('−', '-')
      .replaceAll('×', '*')
      .replaceAll('÷', '/')
      .replaceAll('²', '^2')
      .replaceAll('π', 'pi')
      .replace(/√(\d+)/g, '√($1)')
      .replaceAll('√', 'sqrt'),
  );
}

function readPrintedText(text, { decimalSeparator }) {
  return text.replaceAll(decimalSeparator, '.').replaceAll(';', ',');
}

function getRoundingError(value) {
  const error = Math.abs(Number(value.toPrecision(PRINTED_DIGIT_COUNT)) - value);
  return Math.max(error, COMPARISON_TOLERANCE * Math.abs(value));
}

/**
 * The tolerance is the rounding error of the value, plus twice the sum of the changes that each
 * operand's own rounding error causes in the formula. Exact operands leave almost none.
 */
function calculateTolerance({ formula, operands, value }) {
  const expression = compileExpression(formula);
  const exactValue = expression.evaluate({ ...operands });
  const changes = Object.entries(operands).map(([name, operand]) => {
    const shiftedValues = [-1, 1]
      .map((sign) => operand + sign * getRoundingError(operand))
      .map((shifted) => expression.evaluate({ ...operands, [name]: shifted }))
      // A shift can leave the domain of the formula, as in acos(1 + ε).
      .filter(Number.isFinite);
    return Math.max(0, ...shiftedValues.map((shifted) => Math.abs(shifted - exactValue)));
  });
  const operandTolerance = 2 * changes.reduce((sum, change) => sum + change, 0);
  return getRoundingError(value) + COMPARISON_TOLERANCE * Math.abs(value) + operandTolerance;
}

/** Keys the printed line of `step` into mathjs. Describes the mismatch, or returns undefined. */
export function findStepMismatch(step, separators) {
  const { equation, substitution, value } = formatStep(step, separators);
  const line = `${equation} = ${substitution} = ${value}`;
  if (/[A-Za-z]/.test(substitution.replace(FUNCTION_NAMES, '('))) {
    return `${line} has a symbol without a value`;
  }

  const [amount] = value.replaceAll(separators.groupSeparator, '').split('\u00A0');
  const printedValue = compileExpression(readPrintedText(amount, separators)).evaluate();
  const keyedValue = compileExpression(readPrintedText(substitution, separators)).evaluate();
  const isMatch = Math.abs(keyedValue - printedValue) <= calculateTolerance(step);
  return isMatch ? undefined : `${line} evaluates to ${keyedValue}`;
}
