import { useRef } from 'react';
import { StyleSheet, type FlatList } from 'react-native';

import type { CablePack } from '@/cable-packs/cablePack';
import type { PackRow } from '@/cable-packs/packDraft';
import { usePackEditor } from '@/hooks/packs/usePackEditor';
import { usePackRowActions } from '@/hooks/packs/usePackRowActions';
import { useFormatter } from '@/hooks/useFormatter';

import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { EmptyState } from '../common/EmptyState';
import { Screen, ScreenFooter } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { PackDetailsCard } from './PackDetailsCard';
import { PackRowList } from './PackRowList';
import { PackRowSheet } from './PackRowSheet';

/** Edits one of the user's packs; without `pack`, a new one. */
export function PackEditor({ pack }: { pack?: CablePack }) {
  const { t } = useFormatter();
  const editor = usePackEditor(pack);
  const rowActions = usePackRowActions(editor.draftStore);
  const listRef = useRef<FlatList<PackRow>>(null);
  const scrollToDetails = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <Screen>
      <ScreenHeader
        overline={t('packs.title')}
        title={t(pack ? 'packs.editor.editTitle' : 'packs.newPack')}
      />
      <PackRowList
        ref={listRef}
        rows={editor.rows}
        actions={rowActions}
        header={
          <>
            {editor.wasRestored && (
              <Callout tone="info" icon="time" title={t('packs.editor.restored')} />
            )}
            <PackDetailsCard form={editor.form} />
          </>
        }
        emptyState={
          <EmptyState
            icon="list-outline"
            title={t('packs.editor.emptyTitle')}
            message={t('packs.editor.emptyMessage')}
          />
        }
      />
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('packs.editor.addConductor')}
          style={styles.button}
          onPress={rowActions.addRow}
        />
        <Button
          label={t('common.save')}
          style={styles.button}
          onPress={() => editor.savePack(scrollToDetails)}
        />
      </ScreenFooter>
      <PackRowSheet editor={editor} />
      {editor.discardGuard.isConfirmingDiscard && (
        <ConfirmationSheet
          title={t('calculator.discardTitle')}
          message={t('packs.editor.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={editor.discardDraft}
          onCancel={editor.discardGuard.keepEditing}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
