import { createMessage, type Quantity } from '@/i18n/displayValue';

import { calculateDifference, isAbove } from '../core/comparison';
import { describeAgainstLimit } from '../core/describeAgainstLimit';
import type { Gauge } from '../core/figures';
import type { ResultBuilder } from '../core/ResultBuilder';
import type { TransformerKind } from './transformerKinds';

/** The distance from the centre of the track to each tolerance mark. */
const TOLERANCE_OFFSET = 0.25;

export interface RatioError {
  error: Quantity;
  measured: Quantity;
}

function createCenteredGauge(errorPercent: number, tolerancePercent: number): Gauge {
  const position = 0.5 + (TOLERANCE_OFFSET * errorPercent) / tolerancePercent;
  return {
    start: Math.max(Math.min(position, 0.5), 0),
    end: Math.min(Math.max(position, 0.5), 1),
    marks: [0.5 - TOLERANCE_OFFSET, 0.5 + TOLERANCE_OFFSET],
  };
}

/** ε = 100 × (measured − expected) ÷ expected, positive where the secondary reads high. */
export function checkRatioError(
  builder: ResultBuilder,
  { name, symbol, baseField: { unit } }: TransformerKind,
  readings: { measured: number; expected: number; tolerancePercent: number },
): RatioError {
  const { measured, expected, tolerancePercent } = readings;
  const label = createMessage('instrumentTransformer.ratioError');
  const ratioErrorPercent = builder.addStep({
    label,
    symbol: 'ε',
    formula: `100 × (${symbol}_m − ${symbol}_s) ÷ ${symbol}_s`,
    operands: { [`${symbol}_m`]: measured, [`${symbol}_s`]: expected },
    value: (100 * calculateDifference(measured, expected)) / expected,
    unit: 'percent',
  });

  const isExceeded = isAbove(Math.abs(ratioErrorPercent), tolerancePercent);
  const limit = ratioErrorPercent < 0 ? -tolerancePercent : tolerancePercent;
  const tolerance: Quantity = { value: tolerancePercent, unit: 'percent', style: 'exact' };
  const error: Quantity = {
    value: ratioErrorPercent,
    unit: 'percent',
    style: 'signed',
    limits: [limit],
  };

  builder.addOutputs({ ratioErrorPercent });
  builder.addCheck({
    id: 'ratioError',
    label,
    status: isExceeded ? 'fail' : 'pass',
    value: ratioErrorPercent,
    limit,
    unit: 'percent',
    caption: createMessage('instrumentTransformer.toleranceCaption', { tolerance }),
    gauge: createCenteredGauge(ratioErrorPercent, tolerancePercent),
  });
  if (isExceeded) {
    const comparison = describeAgainstLimit(measured, expected, unit);
    const parameters = { error, tolerance, measured: comparison.value, expected: comparison.limit };
    builder.addWarning(`instrumentTransformer.${name}.ratioErrorExceeded`, parameters, 'fail');
  }
  builder.addAssumption('instrumentTransformer.assumptions.fieldCheck');
  return { error, measured: { value: measured, unit, style: 'exact' } };
}
