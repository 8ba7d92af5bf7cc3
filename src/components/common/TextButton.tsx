import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function TextButton({ label, icon, color = 'accent', style, ...props }: TextButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      {icon && <Icon name={icon} size="medium" color={color} />}
      <ThemedText weight="semibold" color={color}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
  },
});
