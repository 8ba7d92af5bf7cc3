import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ConductorEntry } from '@/cable-packs/conductorForm';
import { IMPEDANCE_UNITS, ROW_LABEL_KEYS } from '@/cable-packs/conductorRules';
import { MATERIALS, SIZE_SYSTEMS } from '@/calculators/core/conductor';
import { UNITS, type UnitId } from '@/calculators/core/units';
import type { ConductorFormController, TextFieldName } from '@/hooks/packs/useConductorForm';
import { useFormatter } from '@/hooks/useFormatter';
import { sizes, spacing } from '@/theme/metrics';

import { Chip, ChipGroup } from '../common/Chip';
import { ErrorText } from '../common/ErrorText';
import { LabeledInput } from '../common/LabeledInput';
import { SegmentedControl } from '../common/SegmentedControl';
import { UnitLabel } from '../common/UnitPicker';
import { ResistanceNote } from './ResistanceNote';

/** The number pad has no slash. */
const AUGHT_SIZES = ['1/0', '2/0', '3/0', '4/0'];

interface EntryInputProps {
  controller: ConductorFormController;
  name: TextFieldName;
  unit?: UnitId;
  isOptional?: boolean;
  /** The field that the return key moves to. Without it, the key submits the form. */
  nextName?: TextFieldName;
  /** A choice of units beside the input. */
  children?: ReactNode;
}

function EntryInput({ controller, name, unit, isOptional, nextName, children }: EntryInputProps) {
  const { t } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { form, submit } = controller;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <View style={styles.group}>
      <View style={styles.inputRow}>
        <View style={[styles.column, { flexBasis: sizes.labelMinimumWidth * fontScale }]}>
          <LabeledInput
            ref={ref}
            label={t(ROW_LABEL_KEYS[name])}
            isOptional={isOptional}
            value={value}
            hasError={error !== undefined}
            inputMode="decimal"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint={nextName ? 'next' : 'done'}
            inputAccessoryViewButtonLabel={t(nextName ? 'calculator.nextField' : 'common.done')}
            submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
            onChangeText={onChange}
            onSubmitEditing={nextName ? () => form.setFocus(nextName) : submit}
            trailing={unit && <UnitLabel unit={unit} />}
          />
        </View>
        {children ? (
          <View style={[styles.column, { flexBasis: sizes.unitChoiceMinimumWidth * fontScale }]}>
            {children}
          </View>
        ) : null}
      </View>
      {error?.message !== undefined && <ErrorText text={error.message} />}
    </View>
  );
}

export function ConductorFormFields({ controller }: { controller: ConductorFormController }) {
  const { t } = useFormatter();
  const { form } = controller;
  const [size, sizeSystem, material, impedanceUnit] = useWatch({
    control: form.control,
    name: ['size', 'sizeSystem', 'material', 'impedanceUnit'],
  });

  function changeEntry(changes: Partial<ConductorEntry>) {
    form.setValues(changes);
    if (form.formState.isSubmitted) void form.trigger();
  }

  return (
    <>
      <SegmentedControl
        label={t('packs.row.material')}
        options={MATERIALS.map((value) => ({ value, label: t(`common.materials.${value}`) }))}
        value={material}
        onChange={(value) => changeEntry({ material: value })}
      />
      <View style={styles.group}>
        <EntryInput controller={controller} name="size" nextName="resistance">
          <SegmentedControl
            label={t('packs.row.sizeSystem')}
            options={SIZE_SYSTEMS.map((value) => ({ value, label: t(`packs.sizes.${value}`) }))}
            value={sizeSystem}
            onChange={(value) => changeEntry({ sizeSystem: value })}
          />
        </EntryInput>
        {sizeSystem === 'AWG' && (
          <ChipGroup isCompact label={t('calculator.shortcutsOf', { label: t('packs.row.size') })}>
            {AUGHT_SIZES.map((value) => (
              <Chip
                key={value}
                isCompact
                label={value}
                isSelected={value === size}
                onPress={() => changeEntry({ size: value })}
              />
            ))}
          </ChipGroup>
        )}
      </View>
      <View style={styles.group}>
        <EntryInput controller={controller} name="resistance" nextName="reactance">
          <SegmentedControl
            label={t('packs.row.impedanceUnit')}
            options={IMPEDANCE_UNITS.map((value) => ({ value, label: UNITS[value].symbol }))}
            value={impedanceUnit}
            onChange={(value) => changeEntry({ impedanceUnit: value })}
          />
        </EntryInput>
        <ResistanceNote
          control={form.control}
          onChangeUnit={(value) => changeEntry({ impedanceUnit: value })}
        />
      </View>
      <EntryInput
        controller={controller}
        name="reactance"
        unit={impedanceUnit}
        isOptional
        nextName="ampacity"
      />
      <EntryInput controller={controller} name="ampacity" unit="A" isOptional />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  inputRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
  column: { flexGrow: 1, maxWidth: '100%' },
});
