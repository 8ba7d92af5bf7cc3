import * as fc from 'fast-check';

import { EXAMPLE_SNAPSHOTS } from '@/cable-packs/examplePack';
import { convertUnit } from '@/calculators/core/convertUnit';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import {
  getUnitFieldName,
  isFieldVisible,
  resolveDynamic,
  type ConductorField,
  type Field,
  type FormValues,
  type NumberField,
  type Range,
} from '@/calculators/core/fields';
import { formatInputNumber, type DecimalSeparator } from '@/i18n/formatNumber';

/** `typical` numbers lie near the example's; `extreme` ones may lie anywhere in their range. */
export type Spread = 'typical' | 'extreme';

interface GeneratorOptions {
  spread: Spread;
  decimalSeparator: DecimalSeparator;
}

/** Typical values of fields that no example fills in and that other fields constrain. */
const SUPPLEMENTARY_VALUES: FormValues = {
  activeEnergy: '180000',
  reactiveEnergy: '140000',
  minimumLoad: '100',
  moduleVmp: '36',
};

const FRACTION_RESOLUTION = 1_000_000;
const fractionArbitrary = fc
  .noBias(fc.nat(FRACTION_RESOLUTION))
  .map((count) => count / FRACTION_RESOLUTION);

/** Uniform in the logarithm where the range is positive, and otherwise in the value. */
function createRangeArbitrary({ minimum, maximum }: Range): fc.Arbitrary<number> {
  return fractionArbitrary.map((fraction) =>
    minimum > 0
      ? minimum * (maximum / minimum) ** fraction
      : minimum + (maximum - minimum) * fraction,
  );
}

function findExampleNumber(field: NumberField, exampleValues: FormValues): number | undefined {
  const text = exampleValues[field.name] ?? field.defaultValue ?? SUPPLEMENTARY_VALUES[field.name];
  if (typeof text !== 'string' || Number(text) === 0) return undefined;
  const unit = field.unitPicker?.units.find((id) => id === exampleValues[getUnitFieldName(field)]);
  return unit && field.unit ? convertUnit(Number(text), unit, field.unit) : Number(text);
}

/** Within 15 % of the example or default; without either, the upper part of the range up to 500. */
function getTypicalRange(field: NumberField, exampleValues: FormValues): Range {
  const { minimum, maximum } = field.range;
  const clamp = (value: number) => Math.min(Math.max(value, minimum), maximum);
  const example = findExampleNumber(field, exampleValues);
  const top = Math.min(maximum, 500);
  const bounds = example === undefined ? [top / 4, top] : [0.85 * example, 1.15 * example];
  return { minimum: clamp(Math.min(...bounds)), maximum: clamp(Math.max(...bounds)) };
}

function createNumberArbitrary(
  field: NumberField,
  exampleValues: FormValues,
  { spread, decimalSeparator }: GeneratorOptions,
): fc.Arbitrary<FormValues> {
  const { range, shortcuts, unit, unitPicker } = field;
  const sources = [
    { weight: 6, arbitrary: createRangeArbitrary(getTypicalRange(field, exampleValues)) },
  ];
  if (shortcuts) sources.push({ weight: 3, arbitrary: fc.constantFrom(...shortcuts) });
  if (field.isInteger) {
    const maximum = Math.min(range.maximum, range.minimum + 5);
    sources.push({ weight: 3, arbitrary: createRangeArbitrary({ ...range, maximum }) });
  }
  if (spread === 'extreme') {
    sources.push(
      { weight: 2, arbitrary: createRangeArbitrary(range) },
      { weight: 2, arbitrary: fc.constantFrom(range.minimum, range.maximum) },
    );
  }

  return fc
    .record({
      value: fc.oneof(...sources),
      // More than six digits makes the steps round an entered operand.
      digitCount: fc.constantFrom(3, 4, 9),
      enteredUnit: fc.constantFrom(...(unitPicker?.units ?? [unit])),
    })
    .map(({ value, digitCount, enteredUnit }) => {
      const rounded = field.isInteger ? Math.round(value) : Number(value.toPrecision(digitCount));
      const inRange = Math.min(Math.max(rounded, range.minimum), range.maximum);
      const entered = unit && enteredUnit ? convertUnit(inRange, unit, enteredUnit) : inRange;
      const formValues: FormValues = { [field.name]: formatInputNumber(entered, decimalSeparator) };
      if (unitPicker) formValues[getUnitFieldName(field)] = enteredUnit;
      return formValues;
    });
}

/** Rows of the example pack, some without the optional values that a user's pack may omit. */
function createConductorArbitrary(field: ConductorField): fc.Arbitrary<FormValues> {
  const maxLength = field.selection === 'single' ? 1 : field.maximumCount;
  return fc
    .record({
      rows: fc.shuffledSubarray(EXAMPLE_SNAPSHOTS, { minLength: 1, maxLength }),
      omission: fc.constantFrom({}, {}, { reactanceOhmPerKm: null }, { ampacityA: null }),
    })
    .map(({ rows, omission }) => {
      const conductors = rows.map((row, index) => (index % 2 ? row : { ...row, ...omission }));
      return { [field.name]: field.selection === 'single' ? conductors[0] : conductors };
    });
}

function createFieldArbitrary(
  field: Field,
  exampleValues: FormValues,
  options: GeneratorOptions,
): fc.Arbitrary<FormValues> {
  const selectText = (texts: readonly string[]) =>
    fc.noBias(fc.constantFrom(...texts)).map((text) => ({ [field.name]: text }));
  switch (field.type) {
    case 'number':
      return createNumberArbitrary(field, exampleValues, options);
    case 'text':
      return selectText(field.shortcuts ?? []);
    case 'choice':
      return selectText(field.options.map(({ value }) => value));
    case 'conductor':
      return createConductorArbitrary(field);
  }
}

function isOptional(field: Field, formValues: FormValues): boolean {
  return 'isOptional' in field && resolveDynamic(field.isOptional ?? false, formValues);
}

/**
 * Generates forms in which every field is valid on its own: any choice and unit, with optional
 * sections and fields present or absent. Fields may still contradict each other.
 */
export function createFormArbitrary(
  { sections, exampleValues }: CalculatorDefinition,
  options: GeneratorOptions,
): fc.Arbitrary<FormValues> {
  const switchNames = sections.flatMap(({ heading }) => heading?.switch?.name ?? []);
  const switches = fc.record(Object.fromEntries(switchNames.map((name) => [name, fc.boolean()])));
  const candidates = sections
    .flatMap(({ fields }) => fields)
    .map((field) =>
      fc
        .tuple(createFieldArbitrary(field, exampleValues, options), fc.boolean())
        .map(([values, isOmitted]) => ({ field, values, isOmitted })),
    );

  return fc.tuple(switches, fc.tuple(...candidates)).map(([switchValues, entries]) => {
    const formValues: FormValues = { ...switchValues };
    for (const { field, values, isOmitted } of entries) {
      if (!isFieldVisible(field, formValues)) continue;
      if (isOmitted && isOptional(field, formValues)) continue;
      Object.assign(formValues, values);
    }
    return formValues;
  });
}
