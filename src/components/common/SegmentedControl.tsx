import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { borderWidths, radii, shadows, spacing } from '@/theme/metrics';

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

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  hasError = false,
}: SelectProps<Value> & { hasError?: boolean }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, hasError && styles.invalid]}>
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
              value === undefined && index > 0 && styles.noSelection,
              isSelected && styles.selected,
            ]}
          >
            <ThemedText
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'accent' : 'textSecondary'}
              align="center"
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
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: borderWidths.thick,
    borderColor: colors.insetBackground,
    backgroundColor: colors.insetBackground,
  },
  invalid: { borderColor: colors.danger },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    justifyContent: 'center',
  },
  // Until one is chosen, a rule shows that the segments are separate buttons.
  noSelection: {
    borderRadius: 0,
    borderLeftWidth: borderWidths.thin,
    borderLeftColor: colors.inputBorder,
  },
  selected: { backgroundColor: colors.selectedSegmentBackground, boxShadow: shadows.card },
}));
