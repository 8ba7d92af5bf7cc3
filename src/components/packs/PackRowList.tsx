import { memo, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { isSameGroup, sortConductors } from '@/cable-packs/conductorOrder';
import { describeConductorCount } from '@/cable-packs/describePack';
import type { PackRow } from '@/cable-packs/packDraft';
import { describeConductor } from '@/calculators/core/conductor';
import type { PackRowActions } from '@/hooks/packs/usePackRowActions';
import { useSettings } from '@/hooks/useAppEnvironment';
import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme/metrics';

import { Divider } from '../common/Card';
import { GroupLabel } from '../common/GroupLabel';
import { IconButton } from '../common/IconButton';
import { useKeyboardClearance, useListContentStyle } from '../common/Screen';
import { ConductorSummary } from './ConductorSummary';

interface RowProps {
  row: PackRow;
  isFirst: boolean;
  isLast: boolean;
  actions: PackRowActions | undefined;
}

const Row = memo(function Row({ row, isFirst, isLast, actions }: RowProps) {
  const styles = useStyles();
  const { t, formatValue } = useFormatter();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      <View style={styles.row}>
        <ConductorSummary conductor={row} onPress={actions && (() => actions.editRow(row))} />
        {actions && (
          <IconButton
            icon="trash-outline"
            color="textTertiary"
            label={t('packs.list.actionOf', {
              action: t('common.delete'),
              name: formatValue(describeConductor(row)),
            })}
            style={styles.delete}
            onPress={() => actions.deleteRow(row)}
          />
        )}
      </View>
    </View>
  );
});

function ListScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={useKeyboardClearance()} />;
}

const renderScrollView = (props: ScrollViewProps) => <ListScrollView {...props} />;

interface PackRowListProps {
  rows: readonly PackRow[];
  /** Scrolls with the rows. */
  header: ReactNode;
  emptyState?: ReactElement;
  /** Without it the rows are read-only. */
  actions?: PackRowActions;
  ref?: Ref<FlatList<PackRow>>;
}

/** The rows of a pack by size, with one card for each size series and material. */
export function PackRowList({ rows, header, emptyState, actions, ref }: PackRowListProps) {
  const styles = useStyles();
  const { formatValue } = useFormatter();
  const isMetric = useSettings().unitSystem === 'metric';
  const sortedRows = useMemo(() => sortConductors(rows, isMetric), [rows, isMetric]);
  return (
    <FlatList
      ref={ref}
      tabIndex={0}
      data={sortedRows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Row
          row={item}
          isFirst={!isSameGroup(item, sortedRows[index - 1])}
          isLast={!isSameGroup(item, sortedRows[index + 1])}
          actions={actions}
        />
      )}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useListContentStyle()}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {rows.length > 0 && (
            <GroupLabel>{formatValue(describeConductorCount(rows.length))}</GroupLabel>
          )}
        </View>
      }
      ListEmptyComponent={emptyState}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  cell: { paddingHorizontal: spacing.lg, backgroundColor: colors.cardBackground },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  delete: { marginRight: -spacing.md },
}));
