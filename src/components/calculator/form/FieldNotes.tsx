import { resolveDynamic, type Field } from '@/calculators/core/fields';
import {
  useDraftSelector,
  useFieldError,
  useFieldLabel,
} from '@/hooks/calculator/useCalculatorController';
import { useFormatter } from '@/hooks/useFormatter';

import { ErrorText } from '../../common/ErrorText';
import { ThemedText } from '../../common/ThemedText';
import {
  AmbiguousReadings,
  NumberShortcuts,
  NumberSuggestion,
  TextShortcuts,
} from './FieldShortcuts';

/** What follows a control: its error, shortcuts, suggestion and hint. */
export function FieldNotes({ field, isSharingRow }: { field: Field; isSharingRow: boolean }) {
  const { t } = useFormatter();
  const label = useFieldLabel(field);
  const errorText = useFieldError(field.name);
  const hintKey = useDraftSelector((draft) => resolveDynamic(field.hintKey, draft) ?? null);
  const nameField = (text: string) =>
    isSharingRow && !text.startsWith(label) ? t('calculator.labeledText', { label, text }) : text;

  return (
    <>
      {errorText !== undefined && <ErrorText isSilent text={nameField(errorText)} />}
      {errorText !== undefined && field.type === 'number' && <AmbiguousReadings field={field} />}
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
