import { CALCULATORS, findCalculator } from '@/calculators/registry';
import type { Translate } from '@/i18n/translator';
import type { CalculatorShortcut } from '@/services/shortcuts';

import { createCalculatorUrl } from './calculatorLinks';

/** Lists every calculator, those of `leadingIds` first. Saved work is never published. */
export function listCalculatorShortcuts(
  t: Translate,
  leadingIds: readonly string[] = [],
): CalculatorShortcut[] {
  const leadingCalculators = leadingIds.flatMap((id) => findCalculator(id) ?? []);
  return [...new Set([...leadingCalculators, ...CALCULATORS])].map((calculator) => ({
    url: createCalculatorUrl(calculator.id),
    title: t(calculator.nameKey),
    description: t(calculator.summaryKey),
    keywords: calculator.aliases,
    group: calculator.group,
  }));
}
