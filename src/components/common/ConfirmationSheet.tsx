import { useFormatter } from '@/hooks/useFormatter';

import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { ThemedText } from './ThemedText';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  errorText?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const { title, message, confirmLabel, cancelLabel, errorText, onConfirm, onCancel } = props;
  const { t } = useFormatter();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button variant="neutral" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <ThemedText color="textSecondary">{message}</ThemedText>
      {errorText !== undefined && <ErrorText text={errorText} />}
    </Sheet>
  );
}
