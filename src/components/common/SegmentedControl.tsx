import { useWindowDimensions, View } from 'react-native';

import { useCardContentWidth } from '@/hooks/useContentWidth';
import { createStylesHook } from '@/hooks/useTheme';
import { borderWidths, radii, shadows, spacing } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { getSegmentSizes } from './segmentLayout';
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

interface SegmentedControlProps<Value extends string> extends SelectProps<Value> {
  hasError?: boolean;
  maximumFontScale?: number;
  /** The width of the control, if it is not in a card. */
  width?: number;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  hasError = false,
  maximumFontScale,
  width,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const cardWidth = useCardContentWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, maximumFontScale ?? Infinity);
  const segmentSizes = getSegmentSizes(
    options.map((option) => option.label),
    TEXT_VARIANTS.body.style.fontSize * fontScale,
    width ?? cardWidth,
  );
  const isStacked = segmentSizes === undefined;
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
              segmentSizes && [styles.flexible, segmentSizes[index]],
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
  flexible: { flexGrow: 1, flexShrink: 1 },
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
