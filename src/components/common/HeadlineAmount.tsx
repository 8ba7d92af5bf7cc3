import { StyleSheet } from 'react-native';

import { splitHeadline } from '@/calculators/core/describeResult';
import { useFormatter } from '@/hooks/useFormatter';
import type { ColorName } from '@/theme/colors';

import { ThemedText } from './ThemedText';

/** A longer amount, such as a verdict, is set smaller so that it does not wrap mid-word. */
const LONGEST_LARGE_AMOUNT = 9;
const MAXIMUM_FONT_SCALE = 1.3;

interface HeadlineAmountProps {
  headline: Parameters<typeof splitHeadline>[0];
  isLarge?: boolean;
  color: ColorName;
  suffixColor: ColorName;
}

/** The answer of a calculation, followed by its unit or material in smaller type. */
export function HeadlineAmount({ headline, isLarge, color, suffixColor }: HeadlineAmountProps) {
  const { amount, suffix } = splitHeadline(headline, useFormatter());
  return (
    <ThemedText
      variant={isLarge && amount.length <= LONGEST_LARGE_AMOUNT ? 'result' : 'title'}
      color={color}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
    >
      {amount}
      {suffix !== undefined && (
        <ThemedText
          variant={isLarge ? 'header' : 'body'}
          weight="semibold"
          color={suffixColor}
          style={styles.suffix}
        >
          {` ${suffix}`}
        </ThemedText>
      )}
    </ThemedText>
  );
}

// A nested line height would replace that of the whole line on Android.
const styles = StyleSheet.create({ suffix: { lineHeight: undefined } });
