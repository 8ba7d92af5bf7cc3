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
import { FieldNotes } from './FieldNotes';

/** Messages sit below the whole row, where they have its full width. */
function FieldRow({ fields, rowFields }: { fields: readonly Field[]; rowFields: Field[] }) {
  const { containers } = useCalculatorController().fieldFocus;
  return (
    <View
      collapsable={false}
      style={styles.row}
      ref={(view) => {
        for (const { name } of rowFields) containers.set(name, view);
      }}
    >
      <View style={styles.controls}>
        {rowFields.map((field) => (
          <View key={fields.indexOf(field)} style={styles.column}>
            <FieldControl field={field} />
          </View>
        ))}
      </View>
      {rowFields.map((field) => (
        <FieldNotes key={fields.indexOf(field)} field={field} isSharingRow={rowFields.length > 1} />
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
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  column: { flex: 1 },
});
