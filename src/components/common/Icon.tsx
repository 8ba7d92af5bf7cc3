import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { iconSizes } from '@/theme/metrics';

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Small and medium icons stand beside text, and grow with it up to this factor. */
const MAXIMUM_FONT_SCALE = 1.5;

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 'large', color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
      allowFontScaling={size === 'small' || size === 'medium'}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
    />
  );
});
