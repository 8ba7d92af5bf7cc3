import { z } from 'zod';

import { conductorSchema, type CablePackDetails } from './cablePack';
import { conductorEntrySchema } from './conductorForm';

const rowSchema = conductorSchema.omit({ packId: true });

export const packDraftSchema = z.object({
  details: z.object({ name: z.string(), sourceNote: z.string() }),
  /** Rows that were added or edited. */
  changedRows: z.array(rowSchema),
  deletedRowIds: z.array(z.string()),
  /** The row whose form is open, and what has been typed into it. */
  openRow: z.object({ id: z.string(), entry: conductorEntrySchema.optional() }).optional(),
});

/** Unsaved editor work. It holds only changes, so that it stays small for a pack of any size. */
export type PackDraft = z.infer<typeof packDraftSchema>;
export type PackRow = z.infer<typeof rowSchema>;

export const datasheetDraftSchema = z.object({
  /** The pack that the conductor sheet shows. */
  packId: z.string().optional(),
  entry: conductorEntrySchema,
});

/** What has been typed into the conductor form of a calculator. */
export type DatasheetDraft = z.infer<typeof datasheetDraftSchema>;

export function createPackDraft({ name, sourceNote }: CablePackDetails): PackDraft {
  return { details: { name, sourceNote }, changedRows: [], deletedRowIds: [] };
}

export function hasPackEdits(draft: PackDraft, savedDetails: CablePackDetails): boolean {
  return (
    draft.details.name !== savedDetails.name ||
    draft.details.sourceNote !== savedDetails.sourceNote ||
    draft.changedRows.length + draft.deletedRowIds.length > 0
  );
}

/** An edited row keeps its position, and an added row goes last. */
export function applyRowChanges(
  savedRows: readonly PackRow[],
  { changedRows, deletedRowIds }: Pick<PackDraft, 'changedRows' | 'deletedRowIds'>,
): PackRow[] {
  const rowsById = new Map([...savedRows, ...changedRows].map((row) => [row.id, row]));
  for (const rowId of deletedRowIds) rowsById.delete(rowId);
  return [...rowsById.values()];
}
