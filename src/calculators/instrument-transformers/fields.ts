import { createMessage } from '@/i18n/displayValue';

import { createPositiveRange } from '../core/electricalFields';
import type { ChoiceField, Field, FormState } from '../core/fields';
import type { TransformerKind } from './transformerKinds';

const solveFor: ChoiceField<'secondary' | 'primary'> = {
  type: 'choice',
  name: 'solveFor',
  labelKey: 'form.solveFor',
  control: 'segments',
  defaultValue: 'secondary',
  options: [
    { value: 'secondary', label: createMessage('instrumentTransformer.secondary') },
    { value: 'primary', label: createMessage('instrumentTransformer.primary') },
  ],
};

const isSolvingForSecondary = (state: FormState) => state.solveFor === 'secondary';

export function createRatioFields(kind: TransformerKind) {
  const { name, symbol, baseField, primaryUnits, secondaryUnits } = kind;
  return {
    ratedPrimary: {
      ...baseField,
      name: 'ratedPrimary',
      labelKey: 'instrumentTransformer.ratedPrimary',
      unitPicker: { units: primaryUnits, symbol: `${symbol}_pn` },
    },
    ratedSecondary: {
      ...baseField,
      name: 'ratedSecondary',
      labelKey: 'instrumentTransformer.ratedSecondary',
      hintKey: `instrumentTransformer.${name}.ratingHint` as const,
      unitPicker: { units: secondaryUnits, symbol: `${symbol}_sn` },
      shortcuts: kind.secondaryRatings,
    },
    solveFor,
    primaryValue: {
      ...baseField,
      name: 'primaryValue',
      labelKey: `instrumentTransformer.${name}.primaryValue` as const,
      unitPicker: { units: primaryUnits, symbol: `${symbol}_p` },
      isVisible: isSolvingForSecondary,
    },
    secondaryValue: {
      ...baseField,
      name: 'secondaryValue',
      labelKey: `instrumentTransformer.${name}.secondaryValue` as const,
      unitPicker: { units: secondaryUnits, symbol: `${symbol}_s` },
      isVisible: (state) => !isSolvingForSecondary(state),
    },
    measuredSecondary: {
      ...baseField,
      name: 'measuredSecondary',
      labelKey: 'instrumentTransformer.measuredSecondary',
      unitPicker: { units: secondaryUnits, symbol: `${symbol}_m` },
      // A shorted CT or a blown PT fuse reads 0, which must fail the check, not the form.
      range: { ...baseField.range, minimum: 0 },
      isOptional: true,
      isVisible: isSolvingForSecondary,
    },
    tolerancePercent: {
      type: 'number',
      name: 'tolerancePercent',
      labelKey: 'instrumentTransformer.tolerance',
      unit: 'percent',
      range: createPositiveRange(100),
      defaultValue: '1',
      isVisible: isSolvingForSecondary,
    },
  } satisfies Record<string, Field>;
}

export type RatioFields = ReturnType<typeof createRatioFields>;
