import { View, type DimensionValue } from 'react-native';

import type { Gauge } from '@/calculators/core/figures';
import type { CheckStatus } from '@/calculators/core/result';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { borderWidths, radii, sizes } from '@/theme/metrics';
import { STATUS_APPEARANCES, TONES } from '@/theme/tones';

/** The line and the gap on either side of it. */
const MARK_WIDTH = 3 * borderWidths.thick;

const toPercent = (fraction: number): DimensionValue => `${fraction * 100}%`;

/** Decorative: the value and the limit beside it are its text equivalent. */
export function GaugeBar({ gauge, status }: { gauge: Gauge; status?: CheckStatus }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = status ? STATUS_APPEARANCES[status].tone : 'info';
  const fillStyle = {
    marginLeft: toPercent(gauge.start),
    width: toPercent(gauge.end - gauge.start),
    backgroundColor: colors[TONES[tone].foreground],
  };
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track}>
        <View style={[styles.fill, fillStyle]} />
      </View>
      {gauge.marks.map((position, index) => (
        <View key={index} style={[styles.mark, { left: toPercent(position) }]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  gauge: { height: sizes.gaugeMark, justifyContent: 'center' },
  track: { borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.divider },
  fill: { height: sizes.gaugeTrack, minWidth: borderWidths.thick, borderRadius: radii.pill },
  // The side borders cut a gap into the fill, on which the mark alone has too little contrast.
  mark: {
    position: 'absolute',
    width: MARK_WIDTH,
    height: sizes.gaugeMark,
    marginLeft: -MARK_WIDTH / 2,
    borderLeftWidth: borderWidths.thick,
    borderRightWidth: borderWidths.thick,
    borderColor: colors.cardBackground,
    backgroundColor: colors.textPrimary,
  },
}));
