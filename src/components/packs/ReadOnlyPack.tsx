import { StyleSheet } from 'react-native';

import type { CablePack } from '@/cable-packs/cablePack';
import { formatPackDetails } from '@/cable-packs/describePack';
import { usePackActions } from '@/hooks/packs/usePackActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Screen, ScreenFooter } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ThemedText } from '../common/ThemedText';
import { PackBadges } from './PackHeading';
import { PackRowList } from './PackRowList';

export function ReadOnlyPack({ pack }: { pack: CablePack }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useAppNavigation();
  const { duplicatePack, exportPack, isExporting } = usePackActions();
  const { name, sourceNote } = formatPackDetails(pack, formatter);

  function editCopy() {
    const packId = duplicatePack(pack.id);
    if (packId !== undefined) navigation.replace('CablePackEditor', { packId });
  }

  return (
    <Screen>
      <ScreenHeader
        overline={t('packs.title')}
        title={name}
        actions={
          <IconButton
            icon="share-outline"
            label={t('packs.list.export')}
            disabled={isExporting}
            onPress={() => exportPack(pack.id)}
          />
        }
      />
      <PackRowList
        rows={pack.conductors}
        header={
          <Card>
            <PackBadges verification={pack.verification} />
            <ThemedText color="textSecondary">{sourceNote}</ThemedText>
          </Card>
        }
      />
      <ScreenFooter>
        <Button
          icon="copy-outline"
          label={t('packs.editor.duplicateToEdit')}
          style={styles.button}
          onPress={editCopy}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
