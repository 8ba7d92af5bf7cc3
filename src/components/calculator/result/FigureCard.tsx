import { StyleSheet, View } from 'react-native';

import type { BarFigure, Figure } from '@/calculators/core/figures';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsTextLarge } from '@/hooks/useWindowClass';
import { spacing } from '@/theme/metrics';

import { Card } from '../../common/Card';
import { GaugeBar } from '../../common/GaugeBar';
import { ThemedText } from '../../common/ThemedText';
import { LabeledRow } from './LabeledRow';
import { TriangleDrawing } from './TriangleDrawing';

function BarsCard({ figure: { title, bars, note } }: { figure: BarFigure }) {
  const { formatValue } = useFormatter();
  const isTextLarge = useIsTextLarge();
  return (
    <Card title={formatValue(title)}>
      {bars.map(({ label, value, gauge, status }, index) => (
        <View key={index} accessible style={styles.bar}>
          <LabeledRow label={formatValue(label)} color="textSecondary" isStacked={isTextLarge}>
            <ThemedText weight="semibold">{formatValue(value)}</ThemedText>
          </LabeledRow>
          <GaugeBar gauge={gauge} status={status} />
        </View>
      ))}
      {note && (
        <ThemedText variant="caption" color="textTertiary">
          {formatValue(note)}
        </ThemedText>
      )}
    </Card>
  );
}

export function FigureCard({ figure }: { figure: Figure }) {
  const { t } = useFormatter();
  if (figure.type === 'bars') return <BarsCard figure={figure} />;
  return (
    <Card title={t('common.triangle.title')}>
      <TriangleDrawing figure={figure} />
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { gap: spacing.xs } });
