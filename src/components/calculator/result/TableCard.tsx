import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { Table, TableCell } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import type { DisplayValue } from '@/i18n/displayValue';
import type { Formatter } from '@/i18n/formatter';
import { sizes, spacing } from '@/theme/metrics';

import { BadgeRow, CheckStatusBadge } from '../../common/Badge';
import { Card, DividedRows } from '../../common/Card';
import { SplitRow } from '../../common/SplitRow';
import { ThemedText } from '../../common/ThemedText';

function CellContent({ cell, isRowName }: { cell: TableCell; isRowName: boolean }) {
  const { formatValue } = useFormatter();
  const text = formatValue(cell.value);
  if (cell.status) {
    return (
      <BadgeRow>
        <CheckStatusBadge status={cell.status} label={text} />
      </BadgeRow>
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

/** The room that a badge's icon and padding take, in characters. */
const BADGE_CHARACTER_COUNT = 4;

/** Gives each column a share of the width in proportion to its longest unbreakable text. */
function getColumnStyles({ columns, rows }: Table, formatValue: Formatter['formatValue']) {
  const measureText = (value: DisplayValue) =>
    Math.max(
      ...formatValue(value)
        .split(' ')
        .map((word) => word.length),
    );
  const measureCell = (cell?: TableCell) =>
    cell ? measureText(cell.value) + (cell.status ? BADGE_CHARACTER_COUNT : 0) : 0;

  return columns.map((header, index): ViewStyle => ({
    flex: 1 + Math.max(measureText(header), ...rows.map((cells) => measureCell(cells[index]))),
    alignItems: index > 0 ? 'flex-end' : 'stretch',
  }));
}

export function TableCard({ table }: { table: Table }) {
  const { title, columns, rows, note } = table;
  const { t, formatValue } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const headers = columns.map(formatValue);
  const columnStyles = getColumnStyles(table, formatValue);
  // With large text the columns do not fit side by side, so each cell takes a line.
  const isStacked = width / fontScale < columns.length * sizes.tableColumnMinimumWidth;

  const describeCell = ({ value, status }: TableCell, index: number) =>
    [headers[index], formatValue(value), status && t(`common.status.${status}`)].join(' ').trim();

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
            {cells.map((cell, index) =>
              isStacked ? (
                <SplitRow key={index}>
                  <ThemedText variant="caption" color="textTertiary">
                    {headers[index]}
                  </ThemedText>
                  <CellContent cell={cell} isRowName={index === 0} />
                </SplitRow>
              ) : (
                <View key={index} style={columnStyles[index]}>
                  <CellContent cell={cell} isRowName={index === 0} />
                </View>
              ),
            )}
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
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  headerRow: { minHeight: 0, alignItems: 'flex-end' },
  stackedRow: { gap: spacing.xs, paddingVertical: spacing.sm },
  note: { marginBottom: spacing.sm },
});
