import { View } from 'react-native';

import { MAXIMUM_CONDUCTOR_COUNT } from '@/cable-packs/cablePack';
import { MAXIMUM_FILE_MEGABYTES } from '@/cable-packs/parseCablePack';
import { SAMPLE_FILE } from '@/cable-packs/sampleFile';
import { convertUnit } from '@/calculators/core/convertUnit';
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

/** The largest text size at which no line of the sample wraps on a small phone. */
const MAXIMUM_SAMPLE_FONT_SCALE = 1.3;

export function PackFormatGuide() {
  const styles = useStyles();
  const { t, formatValue } = useFormatter();
  const divisor = formatValue(convertUnit(1, 'ohmPerKm', 'ohmPerKft'));
  return (
    <>
      <ThemedText color="textSecondary">
        {t('packs.format.introduction', {
          megabytes: MAXIMUM_FILE_MEGABYTES,
          rowLimit: formatValue(MAXIMUM_CONDUCTOR_COUNT),
        })}
      </ThemedText>
      <View style={styles.sample}>
        <ThemedText
          selectable
          maxFontSizeMultiplier={MAXIMUM_SAMPLE_FONT_SCALE}
          variant="caption"
          color="resultText"
        >
          {SAMPLE_FILE}
        </ThemedText>
      </View>
      <DividedRows>
        {FIELD_NAMES.map((name) => (
          <View key={name} style={styles.field}>
            <ThemedText weight="semibold">{name}</ThemedText>
            <ThemedText variant="caption" color="textTertiary">
              {t(`packs.format.fields.${name}`, { divisor })}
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
