import { createMessage, type DisplayValue } from '@/i18n/displayValue';

import { isAbove } from '../core/comparison';
import { explainPercentage } from '../core/derivations';
import { describeAgainstLimit } from '../core/describeAgainstLimit';
import { assertSolvedValueInRange } from '../core/electricalFields';
import { createGauge } from '../core/figures';
import type { CalculatorInputs } from '../core/inputs';
import type { CalculationResult, LabeledValue } from '../core/result';
import { ResultBuilder } from '../core/ResultBuilder';
import { checkRatioError } from './checkRatioError';
import type { RatioFields } from './fields';
import type { TransformerKind } from './transformerKinds';

const SIDES = ['primary', 'secondary'] as const;

type SideValues = Record<(typeof SIDES)[number], number>;

interface Context {
  kind: TransformerKind;
  fields: RatioFields;
  inputs: CalculatorInputs;
  builder: ResultBuilder;
  ratings: SideValues;
}

/** Secondary = primary × rated secondary ÷ rated primary, for an ideal transformer. */
function solveSecondary({ kind, fields, inputs, builder }: Context, ratio: number): SideValues {
  const primary = inputs.getNumber(fields.primaryValue);
  const secondary = builder.addStep({
    label: createMessage(fields.secondaryValue.labelKey),
    symbol: `${kind.symbol}_s`,
    formula: `${kind.symbol}_p ÷ n`,
    operands: { [`${kind.symbol}_p`]: primary, n: ratio },
    value: primary / ratio,
    unit: kind.baseField.unit,
  });
  assertSolvedValueInRange(secondary, fields.secondaryValue, fields.primaryValue);
  return { primary, secondary };
}

function solvePrimary({ kind, fields, inputs, builder }: Context, ratio: number): SideValues {
  const secondary = inputs.getNumber(fields.secondaryValue);
  const primary = builder.addStep({
    label: createMessage(fields.primaryValue.labelKey),
    symbol: `${kind.symbol}_p`,
    formula: `${kind.symbol}_s × n`,
    operands: { [`${kind.symbol}_s`]: secondary, n: ratio },
    value: secondary * ratio,
    unit: kind.baseField.unit,
  });
  assertSolvedValueInRange(primary, fields.primaryValue, fields.secondaryValue);
  return { primary, secondary };
}

const SOLVERS = { secondary: solveSecondary, primary: solvePrimary };

function describeRatio(primary: DisplayValue, secondary: DisplayValue): DisplayValue {
  return { items: [primary, secondary], separator: ':' };
}

function describeNameplate({ primary, secondary }: SideValues): DisplayValue {
  return describeRatio({ value: primary, style: 'exact' }, { value: secondary, style: 'exact' });
}

/**
 * Adds the figure and the warnings that concern the ratings, and returns the share in use.
 * `expectedSide` is the calculated side, if a measured value could be mistaken for it.
 */
function compareWithRatings(
  { kind, builder, ratings }: Context,
  values: SideValues,
  expectedSide: keyof SideValues | undefined,
): LabeledValue {
  const { name, symbol } = kind;
  const { unit } = kind.baseField;
  const label = createMessage('instrumentTransformer.shareOfRating');
  const percentOfRating = builder.addStep({
    label,
    symbol: 'k',
    ...explainPercentage([`${symbol}_p`, values.primary], [`${symbol}_pn`, ratings.primary]),
  });
  const share = { value: percentOfRating, unit: 'percent', limits: [100] } as const;
  const isAboveRating = isAbove(values.primary, ratings.primary);
  const describeSide = (side: keyof SideValues) => {
    const { value, limit } = describeAgainstLimit(values[side], ratings[side], unit);
    return { value, rating: limit };
  };

  builder.addOutputs({ percentOfRating });
  builder.addFigure({
    type: 'bars',
    title: createMessage('instrumentTransformer.figureTitle'),
    bars: SIDES.map((side) => ({
      label: createMessage(
        side === expectedSide
          ? `instrumentTransformer.expectedSide.${side}`
          : `instrumentTransformer.${side}`,
      ),
      value: createMessage('instrumentTransformer.valueOfRating', describeSide(side)),
      status: isAboveRating ? 'warning' : undefined,
      gauge: createGauge(values[side], [ratings[side]]),
    })),
    note: createMessage('instrumentTransformer.figureNote'),
  });
  if (isAbove(ratings.secondary, ratings.primary)) {
    builder.addWarning('instrumentTransformer.ratingsSwapped', {
      nameplate: describeNameplate(ratings),
      swapped: describeNameplate({ primary: ratings.secondary, secondary: ratings.primary }),
    });
  }
  if (isAboveRating) {
    builder.addWarning(`instrumentTransformer.${name}.aboveRating`, {
      ...describeSide('primary'),
      share,
    });
  }
  return { label, value: share };
}

export function calculateResult(
  kind: TransformerKind,
  fields: RatioFields,
  inputs: CalculatorInputs,
): CalculationResult {
  const { name, symbol, outputNames } = kind;
  const builder = new ResultBuilder(inputs);
  const ratings = {
    primary: inputs.getNumber(fields.ratedPrimary),
    secondary: inputs.getNumber(fields.ratedSecondary),
  };
  const context = { kind, fields, inputs, builder, ratings };
  const ratioLabel = createMessage('instrumentTransformer.ratio');
  const ratio = builder.addStep({
    label: ratioLabel,
    symbol: 'n',
    formula: `${symbol}_pn ÷ ${symbol}_sn`,
    operands: { [`${symbol}_pn`]: ratings.primary, [`${symbol}_sn`]: ratings.secondary },
    value: ratings.primary / ratings.secondary,
  });
  const solveFor = inputs.getChoice(fields.solveFor);
  const values = SOLVERS[solveFor](context, ratio);

  builder.addOutputs({
    ratio,
    [outputNames.primary]: values.primary,
    [outputNames.secondary]: values.secondary,
  });
  builder.addSafetyWarning(kind.safetyWarningKey);
  builder.addAssumption(`instrumentTransformer.${name}.idealTransformer`);

  const measured = inputs.findNumber(fields.measuredSecondary);
  const ratioError =
    measured === undefined
      ? undefined
      : checkRatioError(builder, kind, {
          measured,
          expected: values.secondary,
          tolerancePercent: inputs.getNumber(fields.tolerancePercent),
        });
  const shareOfRating = compareWithRatings(context, values, ratioError && solveFor);

  const { unit } = kind.baseField;
  const knownSide = solveFor === 'secondary' ? 'primary' : 'secondary';
  const caption = createMessage(`instrumentTransformer.captions.${knownSide}`, {
    nameplate: describeNameplate(ratings),
    value: { value: values[knownSide], unit, style: 'exact' },
  });
  const solvedValue = { value: values[solveFor], unit, limits: [ratings[solveFor]] };
  if (!ratioError) {
    const label = createMessage(`instrumentTransformer.${name}.${solveFor}Value`);
    return builder.build({
      headline: { label, value: solvedValue, caption },
      highlights: [{ label: ratioLabel, value: describeRatio(ratio, '1') }, shareOfRating],
    });
  }

  // A test log lists headlines, and the expected value is the same for every transformer of a row.
  return builder.build({
    headline: {
      label: createMessage('instrumentTransformer.ratioError'),
      value: ratioError.error,
      caption,
    },
    highlights: [
      { label: createMessage('instrumentTransformer.expected'), value: solvedValue },
      { label: createMessage('instrumentTransformer.measured'), value: ratioError.measured },
      shareOfRating,
    ],
  });
}
