import { z } from 'zod';

import type { Database } from '@/services/database';

import { readAppState, writeAppState } from './appStateRepository';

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
