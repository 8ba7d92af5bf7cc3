import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTextColorStyle } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import {
  getFontStyle,
  TEXT_VARIANTS,
  type FontWeightName,
  type TextVariant,
} from '@/theme/typography';

export interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeightName;
  color?: ColorName;
  align?: 'center' | 'right';
  isTabular?: boolean;
}

export const ThemedText = memo(function ThemedText({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: ThemedTextProps) {
  const colorStyle = useTextColorStyle(color);
  const { language } = useFormatter();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant].style,
        getFontStyle(weight, language),
        colorStyle,
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
