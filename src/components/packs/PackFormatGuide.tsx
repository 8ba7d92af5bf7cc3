import { View } from 'react-native';

import { MAXIMUM_CONDUCTOR_COUNT } from '@/cable-packs/cablePack';
import { MAXIMUM_FILE_MEGABYTES } from '@/cable-packs/parseCablePack';
import { SAMPLE_FILE } from '@/cable-packs/sampleFile';
import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme/metrics';

import { DividedRows } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

const FIELD_NAMES = [
  'name',
  'sourceNote',
  'sizeLabel',
  'sizeSystem',
  'material',
  'resistanceOhmPerKm',
  'reactanceOhmPerKm',
  'ampacityA',
] as const;

export function PackFormatGuide() {
  const styles = useStyles();
  const { t, formatValue } = useFormatter();
  return (
    <>
      <ThemedText color="textSecondary">
        {t('packs.format.introduction', {
          megabytes: MAXIMUM_FILE_MEGABYTES,
          rowLimit: formatValue(MAXIMUM_CONDUCTOR_COUNT),
        })}
      </ThemedText>
      <View style={styles.sample}>
        <ThemedText selectable variant="caption" color="resultText">
          {SAMPLE_FILE}
        </ThemedText>
      </View>
      <DividedRows>
        {FIELD_NAMES.map((name) => (
          <View key={name} style={styles.field}>
            <ThemedText weight="semibold">{name}</ThemedText>
            <ThemedText variant="caption" color="textTertiary">
              {t(`packs.format.fields.${name}`)}
            </ThemedText>
          </View>
        ))}
      </DividedRows>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  sample: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.resultBackground,
  },
  field: { paddingVertical: spacing.sm },
}));
