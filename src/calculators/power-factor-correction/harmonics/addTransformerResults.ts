import { createMessage, type Quantity } from '@/i18n/displayValue';

import { isAbove } from '../../core/comparison';
import { explainPercentage } from '../../core/derivations';
import { createGauge } from '../../core/figures';
import type { LabeledValue } from '../../core/result';
import type { Stage } from '../bank/listStages';
import type { Installation, SectionContext, ShortCircuitSource } from '../types';
import { addGuidance } from './addGuidance';
import { checkResonance } from './checkResonance';
import { transformerFields } from './fields';
import { calculateShortCircuitKva } from './formulas';
import { describeOrder, explainResonanceOrder, getUpperBound } from './resonance';

const VOLTAGE_RISE_LIMIT_PERCENT = 3;
const LOADING_LIMIT_PERCENT = 100;

/** Calculates the short-circuit power at the bus that the capacitors connect to. */
export function resolveShortCircuitSource({ inputs, builder }: SectionContext): ShortCircuitSource {
  const ratingKva = inputs.getNumber(transformerFields.transformerRating);
  const impedancePercent = inputs.getNumber(transformerFields.transformerImpedancePercent);
  const upstreamMva = inputs.findNumber(transformerFields.upstreamShortCircuitPower);
  const operands = { S_t: ratingKva, Z: impedancePercent };
  const derivation =
    upstreamMva === undefined
      ? {
          formula: '100 × S_t ÷ Z',
          operands,
          value: calculateShortCircuitKva(ratingKva, impedancePercent),
        }
      : {
          formula: '1 ÷ (Z ÷ (100 × S_t) + 1 ÷ (1000 × S_up))',
          operands: { ...operands, S_up: upstreamMva },
          value: calculateShortCircuitKva(ratingKva, impedancePercent, 1000 * upstreamMva),
        };
  const shortCircuitKva = builder.addStep({
    label: createMessage('powerFactor.harmonics.shortCircuitPower'),
    symbol: 'S_sc',
    unit: 'kVA',
    ...derivation,
  });
  builder.addOutputs({ shortCircuitKva });

  const isUpstreamKnown = upstreamMva !== undefined;
  if (!isUpstreamKnown) builder.addAssumption('powerFactor.assumptions.infiniteSource');
  builder.addAssumption('powerFactor.assumptions.resonanceScreening');
  return { shortCircuitKva, isUpstreamKnown };
}

function checkVoltageRise(
  { builder }: SectionContext,
  { shortCircuitKva, isUpstreamKnown }: ShortCircuitSource,
  { kvar, symbols }: Installation,
): void {
  const label = createMessage('powerFactor.harmonics.voltageRise');
  const value = builder.addStep({
    label,
    symbol: 'ΔV',
    ...explainPercentage([symbols.kvar, kvar], ['S_sc', shortCircuitKva]),
  });
  builder.addOutputs({ voltageRisePercent: value });

  // Upstream impedance adds to the rise, so a lower bound within the limit proves nothing.
  const limit = VOLTAGE_RISE_LIMIT_PERCENT;
  const bound = isUpstreamKnown ? undefined : 'atLeast';
  const statusWithinLimit = isUpstreamKnown ? 'pass' : 'notChecked';
  const isExcessive = isAbove(value, limit);
  const status = isExcessive ? 'warning' : statusWithinLimit;
  const limitQuantity: Quantity = { value: limit, unit: 'percent' };
  builder.addCheck({
    id: 'voltageRise',
    label,
    status,
    value,
    limit,
    unit: 'percent',
    bound,
    caption: createMessage(
      status === 'notChecked'
        ? 'powerFactor.harmonics.riseUnknown'
        : 'powerFactor.harmonics.riseGuidance',
      { limit: limitQuantity },
    ),
    gauge: createGauge(value, [limit]),
  });
  if (!isExcessive) return;
  builder.addWarning('powerFactor.warnings.voltageRise', {
    rise: { value, unit: 'percent', bound, limits: [limit] },
    limit: limitQuantity,
  });
}

function checkLoading(context: SectionContext, { point, symbols }: Installation): LabeledValue[] {
  const { inputs, builder, correction } = context;
  const ratingKva = inputs.getNumber(transformerFields.transformerRating);
  const initialLabel = createMessage('powerFactor.harmonics.initialLoading');
  const correctedLabel = createMessage('powerFactor.harmonics.correctedLoading');
  const initialLoadingPercent = builder.addStep({
    label: initialLabel,
    symbol: 'L_1',
    ...explainPercentage(['S_1', correction.initial.apparentPowerKva], ['S_t', ratingKva]),
  });
  const correctedLoadingPercent = builder.addStep({
    label: correctedLabel,
    symbol: 'L_2',
    ...explainPercentage([symbols.apparentPower, point.apparentPowerKva], ['S_t', ratingKva]),
  });
  builder.addOutputs({ initialLoadingPercent, correctedLoadingPercent });

  const limit = LOADING_LIMIT_PERCENT;
  const before: Quantity = { value: initialLoadingPercent, unit: 'percent', limits: [limit] };
  const after: Quantity = { value: correctedLoadingPercent, unit: 'percent', limits: [limit] };
  const isOverloaded = isAbove(correctedLoadingPercent, limit);
  builder.addCheck({
    id: 'transformerLoading',
    label: correctedLabel,
    status: isOverloaded ? 'warning' : 'pass',
    value: correctedLoadingPercent,
    limit,
    unit: 'percent',
    gauge: createGauge(correctedLoadingPercent, [limit]),
  });
  if (isOverloaded) {
    builder.addWarning('powerFactor.warnings.transformerOverloaded', { before, after });
  } else if (isAbove(initialLoadingPercent, limit)) {
    builder.addWarning('powerFactor.warnings.overloadedWithoutCapacitors', { before, after });
  }
  return [
    { label: initialLabel, value: before },
    { label: correctedLabel, value: after },
  ];
}

/** Adds resonance, voltage rise, loading and guidance. `stages` is empty without a bank. */
export function addTransformerResults(
  context: SectionContext,
  source: ShortCircuitSource,
  installation: Installation,
  stages: Stage[],
): void {
  const { builder } = context;
  const orderLabel = createMessage('powerFactor.harmonics.fullOrder');
  const resonanceOrder = builder.addStep({
    label: orderLabel,
    symbol: 'h',
    ...explainResonanceOrder(source, installation, installation.symbols.kvar),
  });
  builder.addOutputs({ resonanceOrder });

  checkResonance(builder, source, installation, stages, resonanceOrder);
  checkVoltageRise(context, source, installation);
  const loadingEntries = checkLoading(context, installation);
  builder.addDetails({
    title: createMessage('powerFactor.harmonics.title'),
    entries: [
      {
        label: createMessage('powerFactor.harmonics.shortCircuitPower'),
        value: { value: source.shortCircuitKva, unit: 'kVA', bound: getUpperBound(source) },
      },
      { label: orderLabel, value: describeOrder(resonanceOrder, source) },
      ...loadingEntries,
    ],
  });
  addGuidance(context, installation);
}
