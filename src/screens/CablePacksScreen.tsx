import { FlatList, StyleSheet, View } from 'react-native';

import { createCountMessage } from '@/cable-packs/describePack';
import { Button } from '@/components/common/Button';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupLabel } from '@/components/common/GroupLabel';
import { IconButton } from '@/components/common/IconButton';
import { Screen, ScreenFooter, useListContentStyle } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PackCard } from '@/components/packs/PackCard';
import { PackImportSheet } from '@/components/packs/PackImportSheet';
import { useCablePacksScreen } from '@/hooks/packs/useCablePacksScreen';
import { usePackImport } from '@/hooks/packs/usePackImport';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

export function CablePacksScreen() {
  const { t, formatValue } = useFormatter();
  const controller = useCablePacksScreen();
  const packImport = usePackImport();
  const { userPacks, builtInPacks, deletion } = controller;
  const hasUserPacks = userPacks.length > 0;

  const buttonStyle = hasUserPacks && styles.footerButton;
  const createButton = (
    <Button
      icon="add"
      label={t('packs.newPack')}
      style={buttonStyle}
      onPress={controller.createPack}
    />
  );
  const importButton = (
    <Button
      variant="secondary"
      label={t('packs.import.action')}
      isBusy={packImport.isBusy}
      style={buttonStyle}
      onPress={packImport.pickFile}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('packs.title')}
        actions={
          <IconButton
            icon="help-circle-outline"
            label={t('packs.format.title')}
            onPress={packImport.showFormat}
          />
        }
      />
      <FlatList
        data={userPacks}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <PackCard pack={item} controller={controller} />
          </View>
        )}
        ListHeaderComponentStyle={styles.cell}
        contentContainerStyle={useListContentStyle()}
        ListHeaderComponent={
          hasUserPacks ? <GroupLabel>{t('packs.list.yourPacks')}</GroupLabel> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="layers-outline"
            title={t('packs.list.emptyTitle')}
            message={t('packs.list.emptyMessage')}
          >
            {createButton}
            {importButton}
          </EmptyState>
        }
        ListFooterComponentStyle={styles.builtIn}
        ListFooterComponent={
          <>
            <GroupLabel>{t('packs.list.builtIn')}</GroupLabel>
            {builtInPacks.map((pack) => (
              <PackCard key={pack.id} pack={pack} controller={controller} />
            ))}
          </>
        }
      />
      {hasUserPacks && (
        <ScreenFooter>
          {importButton}
          {createButton}
        </ScreenFooter>
      )}
      {packImport.step && (
        <PackImportSheet
          step={packImport.step}
          controller={packImport}
          onOpenPack={controller.openPack}
        />
      )}
      {deletion && (
        <ConfirmationSheet
          title={t('common.deleteQuestion', { name: deletion.pack.name })}
          message={
            deletion.calculationCount === 0
              ? t('packs.list.deleteUnused')
              : formatValue(createCountMessage('packs.list.deleteUsed', deletion.calculationCount))
          }
          confirmLabel={t('packs.list.deleteConfirm')}
          errorText={deletion.errorText}
          onConfirm={controller.confirmDeletion}
          onCancel={controller.cancelDeletion}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1 },
  cell: { paddingBottom: spacing.md },
  builtIn: { gap: spacing.md },
});
