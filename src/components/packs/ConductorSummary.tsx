import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConductorValues } from '@/cable-packs/cablePack';
import {
  describeAmpacity,
  describeArea,
  describeImpedance,
  describeRowValues,
} from '@/cable-packs/describePack';
import { isResistancePlausible } from '@/cable-packs/resistancePlausibility';
import { describeConductor } from '@/calculators/core/conductor';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsTextLarge } from '@/hooks/useWindowClass';
import { FACT_SEPARATOR } from '@/i18n/displayValue';
import { spacing } from '@/theme/metrics';

import { Badge } from '../common/Badge';
import { SplitRow } from '../common/SplitRow';
import { ThemedText } from '../common/ThemedText';
import { Touchable, type TouchableProps } from '../common/Touchable';

interface ConductorSummaryProps extends TouchableProps {
  conductor: ConductorValues;
  leading?: ReactNode;
}

/** A row of a conductor list, with every value. It is a control only if it has `onPress`. */
export function ConductorSummary({ conductor, leading, ...touchableProps }: ConductorSummaryProps) {
  const { t, formatValue } = useFormatter();
  const name = formatValue(describeConductor(conductor));
  const warnings = isResistancePlausible(conductor) ? [] : [t('packs.plausibility.title')];
  const label = formatValue({
    items: [name, describeRowValues(conductor, FACT_SEPARATOR), ...warnings],
  });
  const hasAmpacity = conductor.ampacityA !== null;
  // Large text leaves room for only the name and the ampacity on the first line.
  const isTextLarge = useIsTextLarge();
  const area = describeArea(conductor);
  const detailLines = [...(isTextLarge ? area : []), describeImpedance(conductor)];

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <SplitRow>
          <ThemedText weight="semibold">
            {name}
            {!isTextLarge && (
              <ThemedText variant="caption" color="textTertiary">
                {formatValue({ items: ['', ...area], separator: '  ' })}
              </ThemedText>
            )}
          </ThemedText>
          <ThemedText
            isTabular
            variant={hasAmpacity ? 'body' : 'caption'}
            weight={hasAmpacity ? 'semibold' : 'regular'}
            color={hasAmpacity ? 'textPrimary' : 'textTertiary'}
            style={hasAmpacity && styles.ampacity}
          >
            {formatValue(describeAmpacity(conductor))}
          </ThemedText>
        </SplitRow>
        <ThemedText variant="caption" color="textTertiary">
          {formatValue({ items: detailLines, separator: '\n' })}
        </ThemedText>
        {warnings.map((warning) => (
          <View key={warning} style={styles.warning}>
            <Badge tone="warning" icon="warning" label={warning} />
          </View>
        ))}
      </View>
    </>
  );
  return touchableProps.onPress ? (
    <Touchable aria-label={label} {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  ampacity: { marginLeft: 'auto' },
  warning: { alignItems: 'flex-start', paddingTop: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
});
