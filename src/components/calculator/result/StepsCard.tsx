import { useState } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import type { Step } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { useIsTextLarge } from '@/hooks/useWindowClass';
import { formatStep, splitSubscripts } from '@/i18n/formatStep';
import { radii, sizes, spacing } from '@/theme/metrics';
import { SUBSCRIPT_FONT_SIZE } from '@/theme/typography';

import { Card } from '../../common/Card';
import { TextButton } from '../../common/TextButton';
import { ThemedText } from '../../common/ThemedText';

const FOLDED_STEP_COUNT = 6;
const MAXIMUM_NUMBER_SCALE = 1.25;
/** Beyond this, a ten-digit conversion factor no longer fits on one line of a phone. */
const MAXIMUM_FORMULA_SCALE = 1.75;

/** Puts a zero-width space between nested calls: in large text, `tan(acos(0.78))` exceeds a line. */
function allowBreaksInCalls(expression: string): string {
  return expression.replace(/\((?=[a-z]+\()/g, '(\u200B');
}

function getLongestTermLength(expression: string): number {
  return Math.max(...expression.split(/[ \u200B]/).map((term) => term.length));
}

/** A wrapped `expression` is indented to its own start, clear of the equals sign. */
function EquationLine({ symbol, expression }: { symbol?: string; expression: string }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FORMULA_SCALE);
  const text = isTextLarge ? allowBreaksInCalls(expression) : expression;
  // Where the symbol leaves too little room for the longest term, the expression moves below it.
  const flexBasis = symbol
    ? getLongestTermLength(text) * sizes.formulaCharacterWidth * fontScale
    : 0;
  const renderSubscripts = (formula: string) =>
    splitSubscripts(formula).map((segment, index) =>
      segment.isSubscript ? (
        <Text key={index} style={styles.subscript}>
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    );
  return (
    <View style={styles.line}>
      <ThemedText maxFontSizeMultiplier={MAXIMUM_FORMULA_SCALE} color="textSecondary">
        {renderSubscripts(symbol ? `${symbol}\u00A0=\u00A0` : '=\u00A0')}
      </ThemedText>
      <ThemedText
        maxFontSizeMultiplier={MAXIMUM_FORMULA_SCALE}
        color="textSecondary"
        style={[styles.expression, { flexBasis }]}
      >
        {renderSubscripts(text)}
      </ThemedText>
    </View>
  );
}

function StepRow({ step, stepNumber }: { step: Step; stepNumber: number }) {
  const styles = useStyles();
  const { formatValue, separators } = useFormatter();
  const { formula, substitution, value } = formatStep(step, separators);
  const numberSize =
    sizes.stepNumber * Math.min(useWindowDimensions().fontScale, MAXIMUM_NUMBER_SCALE);
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible style={styles.step}>
      <View style={styles.heading}>
        <View style={[styles.number, { width: numberSize, height: numberSize }]}>
          <ThemedText variant="label" color="accent" maxFontSizeMultiplier={MAXIMUM_NUMBER_SCALE}>
            {stepNumber}
          </ThemedText>
        </View>
        <ThemedText weight="semibold" style={styles.label}>
          {formatValue(step.label)}
        </ThemedText>
      </View>
      <View style={[styles.working, !isTextLarge && { marginLeft: numberSize + spacing.sm }]}>
        <EquationLine symbol={step.symbol} expression={formula} />
        <EquationLine expression={substitution} />
        <ThemedText
          maxFontSizeMultiplier={MAXIMUM_FORMULA_SCALE}
          weight="semibold"
        >{`= ${value}`}</ThemedText>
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
  step: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  number: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  label: { flex: 1 },
  working: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.insetBackground,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  expression: { flexGrow: 1 },
  subscript: { fontSize: SUBSCRIPT_FONT_SIZE },
  showAll: { alignSelf: 'center', marginVertical: -spacing.sm },
}));
