import * as fc from 'fast-check';

import { runCalculator } from '@/calculators';
import {
  describeCheck,
  describeWarning,
  getWarningStatus,
} from '@/calculators/core/describeResult';
import { layOutTriangle } from '@/calculators/core/triangleLayout';
import { CALCULATORS } from '@/calculators/registry';
import { LANGUAGES } from '@/i18n/languages';

import { calculateResult, COMMA_SEPARATORS, DOT_SEPARATORS, formatText } from '../calculate';
import { findStepMismatch } from './evaluateStep';
import { createFormArbitrary } from './formArbitrary';

// PROPERTY_SEED and PROPERTY_RUNS explore further than the fixed run.
const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 150),
};
const FIGURE_WIDTH = 320;

function createCaseArbitrary(definition, spreads) {
  const arbitraries = spreads.flatMap((spread) =>
    [DOT_SEPARATORS, COMMA_SEPARATORS].map((separators) =>
      createFormArbitrary(definition, { spread, ...separators }).map((formValues) => ({
        formValues,
        separators,
      })),
    ),
  );
  return fc.oneof(...arbitraries);
}

/** Every object and primitive inside `value`, and `value` itself. */
function listNodes(value) {
  const isContainer = typeof value === 'object' && value !== null;
  return isContainer ? [value, ...Object.values(value).flatMap(listNodes)] : [value];
}

/** The result with the parts that the screen and the report derive from it. */
function expandResult(result) {
  return {
    ...result,
    warnings: result.warnings.map(describeWarning),
    checkTexts: result.checks.map(describeCheck),
    triangles: result.figures
      .filter(({ type }) => type === 'triangle')
      .map((figure) => layOutTriangle(figure, FIGURE_WIDTH)),
  };
}

function listBrokenTexts(content) {
  const messages = listNodes(content).filter((node) => typeof node?.key === 'string');
  return messages.flatMap((message) =>
    LANGUAGES.map((language) => formatText(message, language)).filter(
      (text) =>
        text.includes(message.key) || /\{\{|\}\}|NaN|Infinity|undefined|\[object/.test(text),
    ),
  );
}

describe.each(CALCULATORS)('$id', (definition) => {
  const { id, sections, exampleValues } = definition;
  const calculate = ({ formValues, separators }) => runCalculator(id, formValues, separators);
  const cases = createCaseArbitrary(definition, ['typical', 'extreme']);

  /** Runs `verify` on `numRuns` results; refused forms are skipped and do not count. */
  function assertForEveryResult(verify) {
    const property = fc.property(cases, (formCase) => {
      const outcome = calculate(formCase);
      fc.pre(outcome.ok);
      verify(outcome.result, formCase.separators);
    });
    fc.assert(property, RUN_OPTIONS);
  }

  test('the example is valid', () => {
    expect(runCalculator(id, exampleValues, DOT_SEPARATORS).errors).toBeUndefined();
  });

  test('most generated forms with typical values are valid', () => {
    const outcomes = fc
      .sample(createCaseArbitrary(definition, ['typical']), RUN_OPTIONS)
      .map(calculate);
    expect(outcomes.filter(({ ok }) => ok).length / outcomes.length).toBeGreaterThan(0.5);
  });

  test('generated results include every optional section and every option of a choice', () => {
    const usedValues = fc
      .sample(cases, { ...RUN_OPTIONS, numRuns: 1500 })
      .flatMap((formCase) => Object.entries(calculate(formCase).result?.formValues ?? {}))
      .map(([name, value]) => `${name}=${value}`);
    const expectedValues = sections.flatMap(({ heading, fields }) => [
      ...(heading?.switch ? [`${heading.switch.name}=true`] : []),
      ...fields.flatMap(({ name, options = [] }) => options.map(({ value }) => `${name}=${value}`)),
    ]);
    const usedValueSet = new Set(usedValues);
    expect(expectedValues.filter((value) => !usedValueSet.has(value))).toEqual([]);
  });

  test('every printed step evaluates to its printed value', () => {
    assertForEveryResult(({ steps }, separators) => {
      expect(steps.flatMap((step) => findStepMismatch(step, separators) ?? [])).toEqual([]);
    });
  });

  test('a result has a failure warning if and only if a check failed', () => {
    assertForEveryResult(({ warnings, status }) => {
      expect(warnings.map(getWarningStatus).includes('fail')).toBe(status === 'fail');
    });
  });

  test('no result holds NaN or Infinity', () => {
    assertForEveryResult((result) => {
      const numbers = listNodes(expandResult(result)).filter((node) => typeof node === 'number');
      expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
    });
  });

  test('no result or error shows a placeholder or a translation key in any language', () => {
    const property = fc.property(cases, (formCase) => {
      const { result, errors } = calculate(formCase);
      expect(listBrokenTexts(errors ?? expandResult(result))).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('the stored inputs of a result recalculate to the same outputs', () => {
    assertForEveryResult(({ formValues, outputs }) => {
      const storedValues = JSON.parse(JSON.stringify(formValues));
      expect(calculateResult(id, storedValues).outputs).toEqual(outputs);
    });
  });
});

describe('the step evaluator', () => {
  const step = { symbol: 'y', formula: 'a ÷ √3', operands: { a: 1000 / 7 }, value: 82.47861 };

  test('accepts a correct step with a rounded operand', () => {
    expect(findStepMismatch(step, COMMA_SEPARATORS)).toBeUndefined();
  });

  test('rejects a value that is wrong in the fifth digit', () => {
    expect(findStepMismatch({ ...step, value: 82.4796 }, DOT_SEPARATORS)).toContain('evaluates to');
  });

  test('rejects a symbol that has no operand', () => {
    expect(findStepMismatch({ ...step, formula: 'a × e' }, DOT_SEPARATORS)).toContain('symbol');
  });
});
