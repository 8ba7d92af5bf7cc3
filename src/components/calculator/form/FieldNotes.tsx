import { resolveDynamic, type Field } from '@/calculators/core/fields';
import { useDraftSelector, useFieldLabel } from '@/hooks/calculator/useCalculatorController';
import { useFormatter } from '@/hooks/useFormatter';

import { ThemedText } from '../../common/ThemedText';
import { NumberShortcuts, NumberSuggestion, TextShortcuts } from './FieldShortcuts';

/** What follows a control and its error: shortcuts, suggestion and hint. */
export function FieldNotes({ field }: { field: Field }) {
  const { t } = useFormatter();
  const label = useFieldLabel(field);
  const hintKey = useDraftSelector((draft) => resolveDynamic(field.hintKey, draft) ?? null);

  return (
    <>
      {field.type === 'number' && field.shortcuts && (
        <NumberShortcuts field={field} label={label} shortcuts={field.shortcuts} />
      )}
      {field.type === 'text' && field.shortcuts && (
        <TextShortcuts field={field} label={label} shortcuts={field.shortcuts} />
      )}
      {field.type === 'number' && field.getSuggestion && <NumberSuggestion field={field} />}
      {hintKey && (
        <ThemedText variant="caption" color="textTertiary">
          {t(hintKey)}
        </ThemedText>
      )}
    </>
  );
}
