import { Keyboard, StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  valueText: string | undefined;
  description?: string;
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a sheet. */
export function PickerField({
  label,
  valueText,
  description,
  hasError,
  onPress,
}: PickerFieldProps) {
  const { t, formatLabeledValue } = useFormatter();
  const text = valueText ?? t('calculator.choose');
  return (
    <Touchable
      aria-label={formatLabeledValue(label, text)}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <FieldFrame hasError={hasError}>
        <View style={styles.content}>
          <View style={styles.texts}>
            <ThemedText
              variant="heading"
              weight="regular"
              color={valueText === undefined ? 'textTertiary' : 'textPrimary'}
            >
              {text}
            </ThemedText>
            {description ? (
              <ThemedText variant="caption" color="textTertiary">
                {description}
              </ThemedText>
            ) : null}
          </View>
          <Icon name="chevron-down" size="medium" color="textTertiary" />
        </View>
      </FieldFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
