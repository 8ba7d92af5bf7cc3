import {
  datasheetDraftSchema,
  packDraftSchema,
  type DatasheetDraft,
  type PackDraft,
} from '@/cable-packs/packDraft';
import type { Database } from '@/services/database';

import { deleteAppState, readAppState, writeAppState } from './appStateRepository';

/** `packId` is undefined for a pack that has never been saved. */
function getKey(packId: string | undefined): string {
  return `packDraft:${packId ?? 'new'}`;
}

export function readPackDraft(
  database: Database,
  packId: string | undefined,
): PackDraft | undefined {
  return readAppState(database, getKey(packId), packDraftSchema);
}

export function writePackDraft(
  database: Database,
  packId: string | undefined,
  draft: PackDraft,
): void {
  writeAppState(database, getKey(packId), draft);
}

export function deletePackDraft(database: Database, packId: string | undefined): void {
  deleteAppState(database, getKey(packId));
}

function getDatasheetKey(calculatorId: string): string {
  return `datasheetDraft:${calculatorId}`;
}

export function readDatasheetDraft(
  database: Database,
  calculatorId: string,
): DatasheetDraft | undefined {
  return readAppState(database, getDatasheetKey(calculatorId), datasheetDraftSchema);
}

export function writeDatasheetDraft(
  database: Database,
  calculatorId: string,
  draft: DatasheetDraft,
): void {
  writeAppState(database, getDatasheetKey(calculatorId), draft);
}

export function deleteDatasheetDraft(database: Database, calculatorId: string): void {
  deleteAppState(database, getDatasheetKey(calculatorId));
}
