import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Assumption } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { Card } from '../../common/Card';
import { COLLAPSED_LINE_COUNT, ExpandableText, ShowMoreButton } from '../../common/ExpandableText';
import { ThemedText } from '../../common/ThemedText';

/** Collapsed, the list previews its first item. */
function ExpandableList({ texts }: { texts: string[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      {(isExpanded ? texts : texts.slice(0, 1)).map((text, index) => (
        <View key={index} style={[styles.item, index > 0 && styles.laterItem]}>
          <ThemedText aria-hidden color="textTertiary">
            •
          </ThemedText>
          <ThemedText
            color="textSecondary"
            numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
            style={styles.text}
          >
            {text}
          </ThemedText>
        </View>
      ))}
      <ShowMoreButton isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
    </View>
  );
}

export function AssumptionsCard({ assumptions }: { assumptions: Assumption[] }) {
  const { t, formatValue } = useFormatter();
  const texts = assumptions.map(formatValue);
  return (
    <Card title={t('common.result.assumptions')}>
      {texts.length > 1 ? <ExpandableList texts={texts} /> : <ExpandableText text={texts.join()} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  laterItem: { marginTop: spacing.sm },
  text: { flex: 1 },
});
