import { StyleSheet, View } from 'react-native';

import { describePackName } from '@/cable-packs/examplePack';
import type { ConductorFieldController } from '@/hooks/packs/useConductorField';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { DataSourceBadge, PackDeletedBadge } from '../common/Badge';
import { Callout } from '../common/Callout';
import { TextButton } from '../common/TextButton';
import { ThemedText } from '../common/ThemedText';

/** Where the selected conductors come from, and what has happened to their packs since. */
export function SelectionNotes({ controller }: { controller: ConductorFieldController }) {
  const { t, formatValue } = useFormatter();
  const { field, selections, removeDeleted, adoptCurrentValues, openSheet } = controller;
  const deletedSelections = selections.filter(({ snapshots }) => snapshots.length === 0);
  const hasRemainingRows = deletedSelections.length < selections.length;
  const sourcesByPackId = new Map(
    selections.flatMap(({ snapshots: [row], isPackDeleted }) =>
      row ? [[row.packId, { row, isPackDeleted }] as const] : [],
    ),
  );
  const deletedRowsKey = field.selection === 'pack' ? 'noRowsLeft' : 'rowDeleted';
  const deletedKey = deletedSelections.some((item) => item.isPackDeleted)
    ? 'packDeleted'
    : deletedRowsKey;

  return (
    <>
      {[...sourcesByPackId].map(([packId, { row, isPackDeleted }]) => (
        <View key={packId} style={styles.source}>
          <DataSourceBadge dataSource={row.verification} />
          {isPackDeleted && <PackDeletedBadge />}
          {field.selection !== 'pack' && (
            <ThemedText variant="caption" color="textTertiary">
              {formatValue(describePackName(row))}
            </ThemedText>
          )}
        </View>
      ))}
      {deletedSelections.length > 0 && (
        <Callout tone="warning" icon="trash" title={t(`packs.field.${deletedKey}`)}>
          <TextButton
            color="warning"
            label={t(hasRemainingRows ? 'packs.field.keepOthers' : 'packs.field.chooseAgain')}
            onPress={hasRemainingRows ? removeDeleted : openSheet}
            style={styles.action}
          />
        </Callout>
      )}
      {selections.some(({ newerDigest }) => newerDigest !== undefined) && (
        <Callout tone="info" icon="time" title={t('packs.field.packChangedTitle')}>
          <ThemedText variant="caption" color="textSecondary">
            {t('packs.field.packChangedMessage')}
          </ThemedText>
          <TextButton
            color="info"
            label={t('packs.field.useCurrentValues')}
            onPress={adoptCurrentValues}
            style={styles.action}
          />
        </Callout>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
