import { useCallback } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PackEditor } from '@/components/packs/PackEditor';
import { ReadOnlyPack } from '@/components/packs/ReadOnlyPack';
import { useDatabaseQuery } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/routes';
import type { Database } from '@/services/database';
import { findCablePack } from '@/storage/cablePackRepository';

function ExistingPack({ packId }: { packId: string }) {
  const { t } = useFormatter();
  const pack = useDatabaseQuery(
    useCallback((database: Database) => findCablePack(database, packId), [packId]),
  );
  if (pack?.verification === 'example') return <ReadOnlyPack pack={pack} />;
  if (pack) return <PackEditor pack={pack} />;
  return (
    <Screen>
      <ScreenHeader title={t('packs.title')} />
      <ScreenScrollView>
        <EmptyState
          tone="neutral"
          icon="trash-outline"
          title={t('packs.editor.missingTitle')}
          message={t('packs.editor.missingMessage')}
        />
      </ScreenScrollView>
    </Screen>
  );
}

export function CablePackEditorScreen({ route }: ScreenProps<'CablePackEditor'>) {
  const { packId } = route.params;
  return packId === undefined ? <PackEditor /> : <ExistingPack key={packId} packId={packId} />;
}
