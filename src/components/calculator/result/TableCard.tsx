import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { Table, TableCell } from '@/calculators/core/result';
import { useCardContentWidth } from '@/hooks/useContentWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { isQuantity } from '@/i18n/displayValue';
import { sizes, spacing } from '@/theme/metrics';

import { CheckStatusBadge } from '../../common/Badge';
import { Card, DividedRows } from '../../common/Card';
import { ThemedText } from '../../common/ThemedText';
import { LabeledRow } from './LabeledRow';
import { estimateColumnWidths, type ColumnWidth } from './tableLayout';

const COLUMN_GAP = spacing.sm;

function CellContent({ cell, isRowName }: { cell: TableCell; isRowName: boolean }) {
  const { formatValue } = useFormatter();
  const text = formatValue(cell.value);
  if (cell.status) {
    return (
      <View style={styles.badge}>
        <CheckStatusBadge status={cell.status} label={text} />
      </View>
    );
  }
  return (
    <ThemedText
      variant="caption"
      isTabular
      weight={isRowName ? 'semibold' : 'regular'}
      align={isRowName ? undefined : 'right'}
    >
      {text}
    </ThemedText>
  );
}

/** Spare width goes mostly to the columns whose texts would otherwise wrap. */
function getColumnStyle({ minimum, preferred }: ColumnWidth, index: number): ViewStyle {
  return {
    flexBasis: minimum,
    flexGrow: preferred - minimum / 2,
    alignItems: index > 0 ? 'flex-end' : 'stretch',
  };
}

export function TableCard({ table }: { table: Table }) {
  const { title, columns, rows, note } = table;
  const { t, formatValue, formatLabeledValue } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const headers = columns.map(formatValue);
  const columnWidths = estimateColumnWidths(table, formatValue, fontScale);
  const columnStyles = columnWidths.map(getColumnStyle);
  const minimumWidth = columnWidths.reduce(
    (width, { minimum }) => width + minimum,
    COLUMN_GAP * (columns.length - 1),
  );
  // Where the columns do not fit side by side, each cell takes a line.
  const isStacked = useCardContentWidth() < minimumWidth;

  const describeCell = ({ value, status }: TableCell, index: number) =>
    [headers[index], formatValue(value), status && t(`common.status.${status}`)].join(' ').trim();

  const renderCell = (cell: TableCell, index: number) => (
    <View key={index} style={columnStyles[index]}>
      <CellContent cell={cell} isRowName={index === 0} />
    </View>
  );

  /** A number needs its column's header to serve as the heading of a stacked row. */
  function formatRowName({ value }: TableCell): string {
    const text = formatValue(value);
    const isNumber = typeof value === 'number' || isQuantity(value);
    return isNumber ? formatLabeledValue(headers[0] ?? '', text) : text;
  }

  const renderStackedCell = (cell: TableCell, index: number) =>
    index === 0 ? (
      <ThemedText key={index} weight="semibold">
        {formatRowName(cell)}
      </ThemedText>
    ) : (
      <LabeledRow
        key={index}
        label={headers[index] ?? ''}
        variant="caption"
        color="textTertiary"
        isStacked={false}
      >
        <CellContent cell={cell} isRowName={false} />
      </LabeledRow>
    );

  return (
    <Card title={formatValue(title)} style={styles.card}>
      <DividedRows>
        {!isStacked && (
          <View aria-hidden style={[styles.row, styles.headerRow]}>
            {headers.map((header, index) => (
              <View key={index} style={columnStyles[index]}>
                <ThemedText
                  variant="label"
                  color="textTertiary"
                  align={index > 0 ? 'right' : undefined}
                >
                  {header}
                </ThemedText>
              </View>
            ))}
          </View>
        )}
        {rows.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            accessible
            role="group"
            aria-label={cells.map(describeCell).join(', ')}
            style={isStacked ? styles.stackedRow : styles.row}
          >
            {cells.map(isStacked ? renderStackedCell : renderCell)}
          </View>
        ))}
      </DividedRows>
      {note && (
        <ThemedText variant="caption" color="textTertiary" style={styles.note}>
          {formatValue(note)}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  row: {
    minHeight: sizes.iconTile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: COLUMN_GAP,
    paddingVertical: spacing.sm,
  },
  headerRow: { minHeight: 0, alignItems: 'flex-end' },
  stackedRow: { gap: spacing.xs, paddingVertical: spacing.sm },
  // The badge overhangs by its padding, which aligns its digits with those of the column.
  badge: { marginRight: -spacing.sm },
  note: { marginBottom: spacing.sm },
});
