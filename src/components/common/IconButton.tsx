import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radii } from '@/theme/metrics';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Null leaves the button without a fill. */
  background?: ColorName | null;
}

export function IconButton({
  icon,
  label,
  color,
  background = 'cardBackground',
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
