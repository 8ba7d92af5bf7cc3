import { useStore } from 'zustand';

import type { PackEditorController } from '@/hooks/packs/usePackEditor';
import { usePackRowForm } from '@/hooks/packs/usePackRowForm';
import { useFormatter } from '@/hooks/useFormatter';

import { Sheet } from '../common/Sheet';
import { ConductorFormFields } from './ConductorFormFields';
import { ConductorFormFooter } from './ConductorFormFooter';

function OpenRowSheet({ rowId, editor }: { rowId: string; editor: PackEditorController }) {
  const { t } = useFormatter();
  const { controller, isNewRow } = usePackRowForm(rowId, editor.rows, editor.draftStore);
  return (
    <Sheet
      title={t(isNewRow ? 'packs.row.newTitle' : 'packs.row.editTitle')}
      onClose={controller.requestClose}
      footer={
        <ConductorFormFooter
          controller={controller}
          submitLabel={t(isNewRow ? 'packs.row.add' : 'common.done')}
        />
      }
    >
      <ConductorFormFields controller={controller} />
    </Sheet>
  );
}

/** The form of the row that is being added or edited, if any. */
export function PackRowSheet({ editor }: { editor: PackEditorController }) {
  const rowId = useStore(editor.draftStore, ({ draft }) => draft.openRow?.id);
  return rowId === undefined ? null : <OpenRowSheet key={rowId} rowId={rowId} editor={editor} />;
}
