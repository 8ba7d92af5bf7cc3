import type { Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { sizes } from '@/theme/metrics';
import { getFontStyle, INPUT_FONT_SIZE } from '@/theme/typography';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare input; its container draws the border and the focus state. */
export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps) {
  const { colors, colorScheme } = useTheme();
  const { language } = useFormatter();
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      // Android would paint a selection in this colour at full opacity.
      selectionColor={Platform.select({ ios: colors.accent })}
      keyboardAppearance={colorScheme}
      {...inputProps}
      style={[
        styles.input,
        getFontStyle('regular', language),
        { color: colors.textPrimary },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    fontSize: INPUT_FONT_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
