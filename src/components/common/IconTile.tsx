import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackgroundStyle } from '@/hooks/useTheme';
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
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, useBackgroundStyle(background)]}>
      <Icon name={icon} color={foreground} />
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
