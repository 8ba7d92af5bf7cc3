import { useState } from 'react';
import { Text, View } from 'react-native';

import type { Step } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { formatStep, splitSubscripts } from '@/i18n/formatStep';
import { radii, sizes, spacing } from '@/theme/metrics';
import { SUBSCRIPT_FONT_SIZE } from '@/theme/typography';

import { Card } from '../../common/Card';
import { TextButton } from '../../common/TextButton';
import { ThemedText } from '../../common/ThemedText';

const FOLDED_STEP_COUNT = 6;

function StepRow({ step, stepNumber }: { step: Step; stepNumber: number }) {
  const styles = useStyles();
  const { formatValue, separators } = useFormatter();
  const { equation, substitution, value } = formatStep(step, separators);
  return (
    <View accessible style={styles.step}>
      <View style={styles.number}>
        <ThemedText variant="label" color="accent">
          {stepNumber}
        </ThemedText>
      </View>
      <View style={styles.content}>
        <ThemedText weight="semibold">{formatValue(step.label)}</ThemedText>
        <View style={styles.working}>
          <ThemedText color="textSecondary">
            {splitSubscripts(equation).map(({ text, isSubscript }, index) =>
              isSubscript ? (
                <Text key={index} style={styles.subscript}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </ThemedText>
          <ThemedText color="textSecondary">{`= ${substitution}`}</ThemedText>
          <ThemedText weight="semibold">{`= ${value}`}</ThemedText>
        </View>
      </View>
    </View>
  );
}

export function StepsCard({ steps }: { steps: Step[] }) {
  const styles = useStyles();
  const { t } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  // Folding away a single step would save no room.
  const isFolded = !isExpanded && steps.length > FOLDED_STEP_COUNT + 1;
  return (
    <Card title={t('common.result.steps')}>
      {(isFolded ? steps.slice(0, FOLDED_STEP_COUNT) : steps).map((step, index) => (
        <StepRow key={index} step={step} stepNumber={index + 1} />
      ))}
      {isFolded && (
        <TextButton
          icon="chevron-down"
          label={t('calculator.showAllSteps', { total: steps.length })}
          onPress={() => setIsExpanded(true)}
          style={styles.showAll}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  number: {
    minWidth: sizes.stepNumber,
    minHeight: sizes.stepNumber,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  content: { flex: 1, gap: spacing.xs, paddingTop: spacing.xxs },
  working: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.insetBackground,
  },
  subscript: { fontSize: SUBSCRIPT_FONT_SIZE },
  showAll: { alignSelf: 'center', marginVertical: -spacing.sm },
}));
