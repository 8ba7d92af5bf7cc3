import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { isFieldVisible, type Field, type Section } from '@/calculators/core/fields';
import { groupFieldsIntoRows } from '@/calculators/core/formLayout';
import {
  useCalculatorController,
  useDraftSelector,
} from '@/hooks/calculator/useCalculatorController';
import { useIsWindowNarrow } from '@/hooks/useWindowClass';
import { spacing } from '@/theme/metrics';

import { FieldControl } from './FieldControl';
import { ColumnError, RowError } from './FieldErrors';
import { FieldNotes } from './FieldNotes';

/** One or two controls, then all of their errors, then their notes. */
function FieldRow({ fields, rowFields }: { fields: readonly Field[]; rowFields: Field[] }) {
  const { containers } = useCalculatorController().fieldFocus;
  const isSharingRow = rowFields.length > 1;
  const renderColumns = (Part: ComponentType<{ field: Field }>) =>
    rowFields.map((field) => (
      <View key={fields.indexOf(field)} style={styles.column}>
        <Part field={field} />
      </View>
    ));
  return (
    <View
      collapsable={false}
      style={styles.row}
      ref={(view) => {
        for (const { name } of rowFields) containers.set(name, view);
      }}
    >
      <View>
        <View style={[styles.columns, styles.controls]}>{renderColumns(FieldControl)}</View>
        {isSharingRow && <View style={styles.columns}>{renderColumns(ColumnError)}</View>}
        {rowFields.map((field) => (
          <RowError key={fields.indexOf(field)} field={field} isSharingRow={isSharingRow} />
        ))}
      </View>
      {rowFields.map((field) => (
        <FieldNotes key={fields.indexOf(field)} field={field} />
      ))}
    </View>
  );
}

export function SectionFields({ section: { fields } }: { section: Section }) {
  const isWindowNarrow = useIsWindowNarrow();
  const visibilities = useDraftSelector((draft) =>
    fields.map((field) => isFieldVisible(field, draft)),
  );
  const rows = groupFieldsIntoRows(
    fields.filter((_field, index) => visibilities[index]),
    !isWindowNarrow,
  );
  return (
    <View style={styles.rows}>
      {rows.map((rowFields) => (
        <FieldRow key={rowFields[0]?.name} fields={fields} rowFields={rowFields} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg },
  row: { gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.md },
  controls: { alignItems: 'flex-end' },
  column: { flex: 1 },
});
