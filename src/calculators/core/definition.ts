import type { TranslationKey } from '@/i18n/translationKeys';
import type { IconName } from '@/theme/icons';

import type { FormValues, Section } from './fields';
import type { CalculatorInputs } from './inputs';
import type { CalculationResult } from './result';

/** In the order of the Home screen. */
export const CALCULATOR_GROUPS = [
  'power',
  'cables',
  'transformers',
  'instrumentTransformers',
  'powerQuality',
  'renewables',
  'units',
] as const;

export type CalculatorGroup = (typeof CALCULATOR_GROUPS)[number];

export interface CalculatorDefinition {
  id: string;
  group: CalculatorGroup;
  icon: IconName;
  nameKey: TranslationKey;
  summaryKey: TranslationKey;
  /** Search terms in every language. */
  aliases: readonly string[];
  sections: readonly Section[];
  /** Valid inputs for "Fill in an example", with dot decimals. */
  exampleValues: FormValues;
  /** Pure. Throws `InvalidInputError` where valid fields contradict each other. */
  calculateResult: (inputs: CalculatorInputs) => CalculationResult;
}
