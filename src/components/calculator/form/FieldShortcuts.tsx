import { View } from 'react-native';

import { isNearlyEqual } from '@/calculators/core/comparison';
import { getUnitFieldName, type NumberField, type TextField } from '@/calculators/core/fields';
import { parseDecimal } from '@/calculators/core/parseDecimal';
import { validateField } from '@/calculators/core/validateField';
import {
  useCalculatorController,
  useDraftSelector,
  useFieldText,
} from '@/hooks/calculator/useCalculatorController';
import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { formatInputNumber } from '@/i18n/formatNumber';
import type { Draft } from '@/stores/draftStore';
import { radii, spacing } from '@/theme/metrics';

import { Chip, ChipGroup } from '../../common/Chip';
import { SplitRow } from '../../common/SplitRow';
import { TextButton } from '../../common/TextButton';
import { ThemedText } from '../../common/ThemedText';

/** Reads and writes the value of `field` in the field's own unit. */
function useNumberAccess(field: NumberField) {
  const { changeValues } = useCalculatorController();
  const { decimalSeparator } = useFormatter().separators;
  return {
    readNumber: (draft: Draft) => {
      const validation = validateField(field, draft, decimalSeparator);
      return validation.ok ? validation.input?.number?.value : undefined;
    },
    writeNumber: (value: number) =>
      changeValues({
        [field.name]: formatInputNumber(value, decimalSeparator),
        ...(field.unitPicker && { [getUnitFieldName(field)]: field.unit }),
      }),
  };
}

interface ShortcutsProps<FieldType, Value> {
  field: FieldType;
  label: string;
  shortcuts: readonly Value[];
}

export function NumberShortcuts({ field, label, shortcuts }: ShortcutsProps<NumberField, number>) {
  const { t, formatValue } = useFormatter();
  const { readNumber, writeNumber } = useNumberAccess(field);
  const selectedIndex = useDraftSelector((draft) => {
    const value = readNumber(draft);
    return shortcuts.findIndex((shortcut) => value !== undefined && isNearlyEqual(shortcut, value));
  });
  return (
    <ChipGroup isCompact label={t('calculator.shortcutsOf', { label })}>
      {shortcuts.map((value, index) => (
        <Chip
          key={value}
          isCompact
          label={formatValue(value)}
          accessibleName={formatValue({ value, unit: field.unit })}
          isSelected={index === selectedIndex}
          onPress={() => writeNumber(value)}
        />
      ))}
    </ChipGroup>
  );
}

export function TextShortcuts({ field, label, shortcuts }: ShortcutsProps<TextField, string>) {
  const { t } = useFormatter();
  const { changeValues } = useCalculatorController();
  const text = useFieldText(field.name);
  return (
    <ChipGroup isCompact label={t('calculator.shortcutsOf', { label })}>
      {shortcuts.map((value) => (
        <Chip
          key={value}
          isCompact
          label={value}
          isSelected={value === text}
          onPress={() => changeValues({ [field.name]: value })}
        />
      ))}
    </ChipGroup>
  );
}

/** Offers each reading of a number such as `1,250`, so that its error takes one press to fix. */
export function AmbiguousReadings({ field }: { field: NumberField }) {
  const styles = useStyles();
  const { t, separators } = useFormatter();
  const { changeValues } = useCalculatorController();
  const parsed = parseDecimal(useFieldText(field.name), separators.decimalSeparator);
  if (parsed.ok || parsed.code !== 'ambiguousNumber') return null;
  const readings = [parsed.groupedReading, parsed.decimalReading].map((value) =>
    formatInputNumber(value, separators.decimalSeparator),
  );
  return (
    <View style={styles.readings}>
      {readings.map((value) => (
        <Chip
          key={value}
          label={t('form.useValue', { value })}
          onPress={() => changeValues({ [field.name]: value })}
        />
      ))}
    </View>
  );
}

export function NumberSuggestion({ field }: { field: NumberField }) {
  const styles = useStyles();
  const { t, formatValue } = useFormatter();
  const { readNumber, writeNumber } = useNumberAccess(field);
  const suggestion = useDraftSelector((draft) => {
    const value = readNumber(draft);
    return (value === undefined ? undefined : field.getSuggestion?.(value, draft)) ?? null;
  });
  if (!suggestion) return null;
  return (
    <SplitRow style={styles.suggestion}>
      <View style={styles.message}>
        <ThemedText variant="caption" color="info">
          {formatValue(suggestion.message)}
        </ThemedText>
      </View>
      <TextButton
        color="info"
        label={t('form.useValue', {
          value: formatValue({ value: suggestion.value, unit: field.unit }),
        })}
        onPress={() => writeNumber(suggestion.value)}
      />
    </SplitRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  suggestion: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.infoTint,
  },
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  message: { flexGrow: 1, flexBasis: '50%', paddingVertical: spacing.sm },
}));
