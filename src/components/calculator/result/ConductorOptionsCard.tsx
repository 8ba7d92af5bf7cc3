import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { ConductorOption } from '@/calculators/core/result';
import { useDatabaseQuery } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsTextLarge } from '@/hooks/useWindowClass';
import type { Database } from '@/services/database';
import { listDeletedPackIds } from '@/storage/cablePackRepository';
import { spacing } from '@/theme/metrics';

import { Button } from '../../common/Button';
import { Card, DividedRows, Divider } from '../../common/Card';
import { Sheet } from '../../common/Sheet';
import { ThemedText } from '../../common/ThemedText';
import { ConductorOptionRow } from './ConductorOptionRow';

/** About one screen of rows, and the number of screens that stay mounted. */
const INITIAL_ROW_COUNT = 6;
const MOUNTED_SCREEN_COUNT = 5;

function useDeletedPackIds(options: ConductorOption[]): string[] {
  const query = useCallback(
    (database: Database) =>
      listDeletedPackIds(
        database,
        options.map(({ conductor }) => conductor.packId),
      ),
    [options],
  );
  return useDatabaseQuery(query);
}

export function ConductorOptionsCard({ options }: { options: ConductorOption[] }) {
  const { formatValue, t } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTextLarge = useIsTextLarge();
  const deletedPackIds = useDeletedPackIds(options);
  const unfoldedOptions = useMemo(() => options.filter(({ isFolded }) => !isFolded), [options]);

  const renderOption = (option: ConductorOption) => (
    <ConductorOptionRow
      key={option.conductor.id}
      option={option}
      isPackDeleted={deletedPackIds.includes(option.conductor.packId)}
    />
  );

  return (
    <Card title={t('common.result.conductorOptions')} style={styles.card}>
      <ThemedText variant="caption" color="textTertiary">
        {t('cables.options.gaugeNote')}
      </ThemedText>
      <DividedRows>{unfoldedOptions.map(renderOption)}</DividedRows>
      {unfoldedOptions.length < options.length && (
        <Button
          variant="secondary"
          icon={isTextLarge ? undefined : 'list-outline'}
          label={t('cables.options.showAll', { total: formatValue(options.length) })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.showAll}
        />
      )}
      {isSheetOpen && (
        <Sheet hasOwnList title={t('cables.options.all')} onClose={() => setIsSheetOpen(false)}>
          <FlatList
            data={options}
            keyExtractor={({ conductor }) => conductor.id}
            renderItem={({ item }) => renderOption(item)}
            ItemSeparatorComponent={Divider}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={MOUNTED_SCREEN_COUNT}
            contentContainerStyle={styles.list}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.xs },
  showAll: { marginBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg },
});
