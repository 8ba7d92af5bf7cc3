import { createMessage } from '@/i18n/displayValue';

import { isAbove } from '../../core/comparison';
import { explainPercentage } from '../../core/derivations';
import type { LabeledValue } from '../../core/result';
import type { Installation, SectionContext } from '../types';
import { transformerFields } from './fields';

// Thresholds are percentages of the transformer rating.
const FIXED_BANK_LIMIT_PERCENT = 15;
const CAPACITOR_TYPES = [
  { type: 'standardCapacitors', limitPercent: 15 },
  { type: 'overratedCapacitors', limitPercent: 25 },
  { type: 'detunedCapacitors', limitPercent: 50 },
] as const;

function selectCapacitorType(nonlinearSharePercent: number) {
  const entry = CAPACITOR_TYPES.find(
    ({ limitPercent }) => !isAbove(nonlinearSharePercent, limitPercent),
  );
  return entry?.type ?? 'harmonicFilters';
}

function addSwitchingGuidance(context: SectionContext, installation: Installation): LabeledValue[] {
  const { inputs, builder } = context;
  const { kvar, symbols } = installation;
  const ratingKva = inputs.getNumber(transformerFields.transformerRating);
  const label = createMessage('powerFactor.guidance.bankShare');
  const bankSharePercent = builder.addStep({
    label,
    symbol: 'r_Q',
    ...explainPercentage([symbols.kvar, kvar], ['S_t', ratingKva]),
  });
  builder.addOutputs({ bankSharePercent });

  const type = isAbove(bankSharePercent, FIXED_BANK_LIMIT_PERCENT) ? 'automaticBank' : 'fixedBank';
  builder.addAssumption(`powerFactor.assumptions.${type}`);
  return [
    {
      label,
      value: { value: bankSharePercent, unit: 'percent', limits: [FIXED_BANK_LIMIT_PERCENT] },
    },
    {
      label: createMessage('powerFactor.guidance.switching'),
      value: createMessage(`powerFactor.guidance.${type}`),
    },
  ];
}

function addCapacitorGuidance({ inputs, builder }: SectionContext): LabeledValue[] {
  const nonlinearLoadKva = inputs.findNumber(transformerFields.nonlinearLoad);
  if (nonlinearLoadKva === undefined) return [];
  const ratingKva = inputs.getNumber(transformerFields.transformerRating);
  const label = createMessage('powerFactor.guidance.nonlinearShare');
  const nonlinearSharePercent = builder.addStep({
    label,
    symbol: 'r_nl',
    ...explainPercentage(['S_nl', nonlinearLoadKva], ['S_t', ratingKva]),
  });
  builder.addOutputs({ nonlinearSharePercent });

  const type = selectCapacitorType(nonlinearSharePercent);
  builder.addAssumption(`powerFactor.assumptions.${type}`);
  const limits = CAPACITOR_TYPES.map(({ limitPercent }) => limitPercent);
  return [
    { label, value: { value: nonlinearSharePercent, unit: 'percent', limits } },
    {
      label: createMessage('powerFactor.guidance.capacitorType'),
      value: createMessage(`powerFactor.guidance.${type}`),
    },
  ];
}

/** Adds the rules of thumb for the kind of bank and of capacitor. */
export function addGuidance(context: SectionContext, installation: Installation): void {
  context.builder.addDetails({
    title: createMessage('powerFactor.guidance.title'),
    entries: [...addSwitchingGuidance(context, installation), ...addCapacitorGuidance(context)],
  });
}
