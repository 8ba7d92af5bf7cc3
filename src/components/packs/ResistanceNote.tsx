import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { validateEntry } from '@/cable-packs/conductorForm';
import type { ImpedanceUnit } from '@/cable-packs/conductorRules';
import { assessResistance } from '@/cable-packs/resistancePlausibility';
import { UNITS } from '@/calculators/core/units';
import type { ConductorFormController } from '@/hooks/packs/useConductorForm';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { Callout } from '../common/Callout';
import { TextButton } from '../common/TextButton';
import { ThemedText } from '../common/ThemedText';

interface ResistanceNoteProps {
  control: ConductorFormController['form']['control'];
  onChangeUnit: (unit: ImpedanceUnit) => void;
}

/** Questions an implausible resistance, or else shows the Ω/km equivalent of one in Ω/kft. */
export function ResistanceNote({ control, onChangeUnit }: ResistanceNoteProps) {
  const { t, formatValue, separators } = useFormatter();
  const entry = useWatch({ control, compute: (values) => values });
  const { size, resistance } = validateEntry(entry, separators.decimalSeparator);
  if (!size.ok || !resistance.ok) return null;

  const note = assessResistance(
    { areaMm2: size.value.areaMm2, material: entry.material, resistanceOhmPerKm: resistance.value },
    entry.impedanceUnit,
  );
  if (!note) {
    if (entry.impedanceUnit === 'ohmPerKm') return null;
    return (
      <ThemedText variant="caption" color="textTertiary">
        {`= ${formatValue({ value: resistance.value, unit: 'ohmPerKm' })}`}
      </ThemedText>
    );
  }

  const { message, likelyUnit } = note;
  return (
    <Callout tone="warning" icon="warning" title={t('packs.plausibility.title')}>
      <ThemedText variant="caption" color="textSecondary">
        {formatValue(message)}
      </ThemedText>
      {likelyUnit && (
        <TextButton
          color="warning"
          label={t('form.useValue', { value: UNITS[likelyUnit].symbol })}
          onPress={() => onChangeUnit(likelyUnit)}
          style={styles.action}
        />
      )}
    </Callout>
  );
}

const styles = StyleSheet.create({ action: { marginBottom: -spacing.md } });
