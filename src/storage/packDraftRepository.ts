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

/** `formDraftId` names the draft of the calculator form that the conductor is typed for. */
function getDatasheetKey(formDraftId: string): string {
  return `datasheetDraft:${formDraftId}`;
}

export function readDatasheetDraft(
  database: Database,
  formDraftId: string,
): DatasheetDraft | undefined {
  return readAppState(database, getDatasheetKey(formDraftId), datasheetDraftSchema);
}

export function writeDatasheetDraft(
  database: Database,
  formDraftId: string,
  draft: DatasheetDraft,
): void {
  writeAppState(database, getDatasheetKey(formDraftId), draft);
}

export function deleteDatasheetDraft(database: Database, formDraftId: string): void {
  deleteAppState(database, getDatasheetKey(formDraftId));
}
