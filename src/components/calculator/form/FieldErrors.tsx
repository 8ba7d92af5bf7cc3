import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Field } from '@/calculators/core/fields';
import { useFieldError, useFieldLabel } from '@/hooks/calculator/useCalculatorController';
import { useCardContentWidth } from '@/hooks/useContentWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { estimateTextWidth } from '@/theme/estimateTextWidth';
import { spacing } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { ErrorText } from '../../common/ErrorText';
import { AmbiguousReadings } from './FieldShortcuts';

/** The share of a row that the words of two lines fill in one of its two columns. */
const COLUMN_TEXT_CAPACITY = 0.75;

/** The error of `field`, and whether it is short enough to sit in a half-width column. */
function useErrorLayout(field: Field) {
  const text = useFieldError(field.name);
  const fontSize = TEXT_VARIANTS.caption.style.fontSize * useWindowDimensions().fontScale;
  const maximumWidth = useCardContentWidth() * COLUMN_TEXT_CAPACITY;
  if (text === undefined) return undefined;
  return { text, isShort: estimateTextWidth(text, fontSize) <= maximumWidth };
}

function FieldError({ field, text }: { field: Field; text: string }) {
  return (
    <View style={styles.error}>
      <ErrorText isSilent text={text} />
      {field.type === 'number' && <AmbiguousReadings field={field} />}
    </View>
  );
}

/** A short error of a field that shares its row, right under that field. */
export function ColumnError({ field }: { field: Field }) {
  const error = useErrorLayout(field);
  return error?.isShort ? <FieldError field={field} text={error.text} /> : null;
}

/** Any other error, at the full width of the row. It names its field if the row has two. */
export function RowError({ field, isSharingRow }: { field: Field; isSharingRow: boolean }) {
  const { formatLabeledValue } = useFormatter();
  const label = useFieldLabel(field);
  const error = useErrorLayout(field);
  if (!error || (isSharingRow && error.isShort)) return null;
  const { text } = error;
  const needsLabel = isSharingRow && !text.startsWith(label);
  return <FieldError field={field} text={needsLabel ? formatLabeledValue(label, text) : text} />;
}

const styles = StyleSheet.create({ error: { paddingTop: spacing.sm, gap: spacing.sm } });
