import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { NO_FILTER } from '@/cable-packs/conductorFilter';
import { createCountMessage } from '@/cable-packs/describePack';
import { describeConductor, type ConductorSnapshot } from '@/calculators/core/conductor';
import type { ConductorFieldController } from '@/hooks/packs/useConductorField';
import { useConductorSheet, type ConductorSheetController } from '@/hooks/packs/useConductorSheet';
import { useDatasheetEntry } from '@/hooks/packs/useDatasheetEntry';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { Button } from '../common/Button';
import { Divider } from '../common/Card';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { ThemedText } from '../common/ThemedText';
import { ConductorFilters } from './ConductorFilters';
import { ConductorFormFields } from './ConductorFormFields';
import { ConductorFormFooter } from './ConductorFormFooter';
import { ConductorSummary } from './ConductorSummary';

interface PartProps {
  fieldController: ConductorFieldController;
  controller: ConductorSheetController;
}

/** In screens. Every mounted row renders again when the selection changes. */
const LIST_WINDOW_SIZE = 5;

const SELECTION_CONTROLS = {
  single: { role: 'radio', selectedIcon: 'radio-button-on', icon: 'radio-button-off' },
  multiple: { role: 'checkbox', selectedIcon: 'checkbox', icon: 'square-outline' },
} as const;

function LimitNotice({ limit }: { limit: number }) {
  const text = useFormatter().t('packs.selector.limitReached', { limit });
  useAnnouncement(text);
  return (
    <ThemedText role="status" variant="caption" color="textTertiary">
      {text}
    </ThemedText>
  );
}

function ConductorChoice({
  fieldController,
  controller,
  row,
}: PartProps & { row: ConductorSnapshot }) {
  const { selection } = fieldController.field;
  if (selection === 'pack') return <ConductorSummary conductor={row} />;

  const { role, selectedIcon, icon } = SELECTION_CONTROLS[selection];
  const isSelected = controller.selectedIds.includes(row.id);
  return (
    <ConductorSummary
      conductor={row}
      role={role}
      aria-checked={isSelected}
      disabled={selection === 'multiple' && controller.isFull && !isSelected}
      leading={
        <Icon
          name={isSelected ? selectedIcon : icon}
          color={isSelected ? 'accent' : 'inputBorder'}
        />
      }
      onPress={() => controller.toggleRow(row)}
    />
  );
}

function SelectionFooter({ fieldController, controller }: PartProps) {
  const { t, formatValue } = useFormatter();
  const { field, selections, closeSheet } = fieldController;
  if (field.selection === 'pack') {
    const count = controller.rows.length;
    return (
      <Button
        label={formatValue(createCountMessage('packs.selector.useRows', count))}
        isDisabled={count === 0}
        onPress={controller.confirmPack}
      />
    );
  }
  const selectedRows = selections.flatMap(({ snapshots }) => snapshots);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {selectedRows.map((row) => {
          const name = formatValue(describeConductor(row));
          return (
            <Chip
              key={row.id}
              icon="close"
              label={name}
              accessibleName={t('calculator.removeSection', { section: name })}
              onPress={() => controller.toggleRow(row)}
            />
          );
        })}
      </ScrollView>
      {controller.isFull && <LimitNotice limit={selectedRows.length} />}
      <Button label={t('common.done')} onPress={closeSheet} />
    </>
  );
}

interface ConductorSheetProps {
  label: string;
  fieldController: ConductorFieldController;
}

/** Chooses conductors from the packs. Its second step enters one from a datasheet. */
export function ConductorSheet({ label, fieldController }: ConductorSheetProps) {
  const { t } = useFormatter();
  const controller = useConductorSheet(fieldController);
  const { packs, pack, rows, showAddedRow } = controller;
  const entry = useDatasheetEntry({
    packs,
    shownPack: pack,
    restoredEntry: fieldController.sheet?.restoredEntry,
    onAdded: showAddedRow,
  });
  const { field, closeSheet, createPack } = fieldController;
  const partProps = { fieldController, controller };

  if (entry.isOpen) {
    return (
      <Sheet
        title={t('packs.row.newTitle')}
        onClose={entry.controller.requestClose}
        footer={
          <ConductorFormFooter
            controller={entry.controller}
            submitLabel={t('packs.row.add')}
            errorText={entry.errorText}
          />
        }
      >
        <ConductorFormFields controller={entry.controller} />
        <ThemedText variant="caption" color="textTertiary">
          {t('packs.selector.targetPack', { name: entry.packName })}
        </ThemedText>
      </Sheet>
    );
  }
  return (
    <Sheet
      hasOwnList
      title={label}
      onClose={closeSheet}
      footer={field.selection !== 'single' && <SelectionFooter {...partProps} />}
    >
      <FlatList
        data={rows}
        windowSize={LIST_WINDOW_SIZE}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ConductorChoice {...partProps} row={item} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ConductorFilters
            controller={controller}
            isPackSelection={field.selection === 'pack'}
            onCreatePack={createPack}
            onEnterConductor={entry.openEntryForm}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="funnel-outline"
            title={t('packs.selector.noMatchTitle')}
            message={t('packs.selector.noMatchMessage')}
          >
            <Button
              variant="secondary"
              label={t('packs.selector.showAll')}
              onPress={() => controller.setFilter(NO_FILTER)}
            />
          </EmptyState>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  chips: { gap: spacing.sm },
});
