import { z } from 'zod';

import { CALCULATORS, findCalculator } from '@/calculators/registry';
import type { Translate } from '@/i18n/translator';
import type { Database } from '@/services/database';
import type { CalculatorShortcut } from '@/services/shortcuts';
import { readAppState, writeAppState } from '@/storage/appStateRepository';

import { createCalculatorUrl } from './calculatorLinks';

const RECENT_IDS_KEY = 'recentCalculatorIds';
const FIRST_LAUNCH_IDS = [
  'voltage-drop',
  'three-phase-power',
  'power-factor-correction',
  'cable-sizing',
];

/** Most recently opened first. */
export function readRecentCalculatorIds(database: Database): string[] {
  return readAppState(database, RECENT_IDS_KEY, z.array(z.string())) ?? FIRST_LAUNCH_IDS;
}

export function recordCalculatorUse(database: Database, calculatorId: string): void {
  const recentIds = new Set([calculatorId, ...readRecentCalculatorIds(database)]);
  writeAppState(database, RECENT_IDS_KEY, [...recentIds]);
}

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
