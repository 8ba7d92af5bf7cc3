import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/icons';
import { radii, sizes } from '@/theme/metrics';
import { TONES, type Tone } from '@/theme/tones';

import { Icon } from './Icon';

export const IconTile = memo(function IconTile({
  icon,
  tone = 'accent',
}: {
  icon: IconName;
  tone?: Tone;
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
