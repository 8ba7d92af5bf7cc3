import { useWindowDimensions, View } from 'react-native';

import { useCardContentWidth } from '@/hooks/useCardContentWidth';
import { createStylesHook } from '@/hooks/useTheme';
import { estimateTextWidth } from '@/theme/estimateTextWidth';
import { borderWidths, radii, shadows, sizes, spacing } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

export interface SelectProps<Value extends string> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: string | undefined;
  onChange: (value: Value) => void;
}

/** Segments are equal unless a label needs more, and form a column if one line is too short. */
function useSegmentLayout(labels: readonly string[], maximumFontScale = Infinity) {
  const fontScale = Math.min(useWindowDimensions().fontScale, maximumFontScale);
  const fontSize = TEXT_VARIANTS.body.style.fontSize * fontScale;
  const minimumWidths = labels.map((label) =>
    Math.max(estimateTextWidth(label, fontSize) + 2 * spacing.xs, sizes.touchTarget),
  );
  const lineWidth = minimumWidths.reduce(
    (total, width) => total + width + spacing.xxs,
    2 * (spacing.xxs + borderWidths.thick),
  );
  return { minimumWidths, isStacked: lineWidth > useCardContentWidth() };
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  hasError = false,
  maximumFontScale,
}: SelectProps<Value> & { hasError?: boolean; maximumFontScale?: number }) {
  const styles = useStyles();
  const { minimumWidths, isStacked } = useSegmentLayout(
    options.map((option) => option.label),
    maximumFontScale,
  );
  const ruleStyle = isStacked ? styles.topRule : styles.leftRule;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isStacked && styles.row, hasError && styles.invalid]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isStacked && { flex: 1, minWidth: minimumWidths[index] },
              value === undefined && index > 0 && [styles.noSelection, ruleStyle],
              isSelected && styles.selected,
            ]}
          >
            <ThemedText
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'accent' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={maximumFontScale}
            >
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: borderWidths.thick,
    borderColor: colors.insetBackground,
    backgroundColor: colors.insetBackground,
  },
  row: { flexDirection: 'row' },
  invalid: { borderColor: colors.danger },
  segment: {
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.small,
    justifyContent: 'center',
  },
  // Until one is chosen, a rule shows that the segments are separate buttons.
  noSelection: { borderRadius: 0, borderColor: colors.inputBorder },
  leftRule: { borderLeftWidth: borderWidths.thin },
  topRule: { borderTopWidth: borderWidths.thin },
  selected: { backgroundColor: colors.selectedSegmentBackground, boxShadow: shadows.card },
}));
