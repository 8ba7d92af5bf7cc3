import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import type { TriangleFigure } from '@/calculators/core/figures';
import {
  getMaximumTextScale,
  layOutTriangle,
  type TriangleLayout,
} from '@/calculators/core/triangleLayout';
import { useCardContentWidth } from '@/hooks/useContentWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { radii, sizes } from '@/theme/metrics';
import { TRIANGLE_COLORS } from '@/theme/tones';
import { TEXT_VARIANTS } from '@/theme/typography';

import { ThemedText } from '../../common/ThemedText';

/** A right triangle, drawn as the bottom border of an empty box. */
function getAreaStyle(area: TriangleLayout['areas'][number], color: string): ViewStyle {
  return {
    left: area.x,
    top: area.y,
    borderLeftWidth: area.width,
    borderBottomWidth: area.height,
    borderLeftColor: 'transparent',
    borderBottomColor: color,
  };
}

/** A line, drawn as a bar that is rotated about its centre. */
function getEdgeStyle(
  { from, to, thickness }: TriangleLayout['edges'][number],
  color: string,
): ViewStyle {
  const length = Math.hypot(to.x - from.x, to.y - from.y) + thickness / 2;
  return {
    left: (from.x + to.x - length) / 2,
    top: (from.y + to.y - thickness) / 2,
    width: length,
    height: thickness,
    borderRadius: radii.pill,
    backgroundColor: color,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  };
}

function getLabelStyle(
  { x, y, anchor }: TriangleLayout['labels'][number],
  width: number,
): TextStyle {
  if (anchor === 'start') return { top: y, left: x, right: 0 };
  if (anchor === 'end') return { top: y, left: 0, width: x, textAlign: 'right' };
  const halfWidth = Math.min(x, width - x);
  return { top: y, left: x - halfWidth, width: 2 * halfWidth, textAlign: 'center' };
}

export function TriangleDrawing({ figure }: { figure: TriangleFigure }) {
  const { colors } = useTheme();
  const { formatValue } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const width = Math.min(useCardContentWidth(), sizes.figureMaximumWidth);
  const textScale = Math.min(fontScale, getMaximumTextScale(width));
  const { height, lineHeight, areas, edges, labels, description } = layOutTriangle(
    figure,
    width,
    textScale,
  );
  const labelFont = { fontSize: TEXT_VARIANTS.label.style.fontSize * textScale, lineHeight };

  return (
    <View
      accessible
      role="img"
      aria-label={formatValue(description)}
      style={[styles.canvas, { width, height }]}
    >
      {areas.map((area, index) => (
        <View
          key={index}
          style={[styles.shape, getAreaStyle(area, colors[TRIANGLE_COLORS[area.role].fill])]}
        />
      ))}
      {edges.map((edge, index) => (
        <View
          key={index}
          style={[styles.shape, getEdgeStyle(edge, colors[TRIANGLE_COLORS[edge.role].stroke])]}
        />
      ))}
      {labels.map((label, index) => (
        <ThemedText
          key={index}
          aria-hidden
          variant="label"
          color={TRIANGLE_COLORS[label.role].stroke}
          allowFontScaling={false}
          style={[styles.shape, labelFont, getLabelStyle(label, width)]}
        >
          {label.lines.map(formatValue).join('\n')}
        </ThemedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: 'center' },
  shape: { position: 'absolute' },
});
