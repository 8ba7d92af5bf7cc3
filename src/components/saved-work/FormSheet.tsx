import { useState, type ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';

import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { Sheet } from '../common/Sheet';
import { ThemedText } from '../common/ThemedText';

interface FormSheetProps {
  title: string;
  hasTypedText: () => boolean;
  /** A failed write, shown above the buttons. */
  errorText?: string;
  buttons?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks before it closes over typed text. */
export function FormSheet(props: FormSheetProps) {
  const { title, hasTypedText, errorText, buttons, onClose, children } = props;
  const { t } = useFormatter();
  const [isAsking, setIsAsking] = useState(false);

  const question = (
    <>
      <ThemedText role="alert" variant="heading" align="center">
        {t('savedWork.form.discardQuestion')}
      </ThemedText>
      <Button variant="danger" label={t('common.discard')} onPress={onClose} />
      <Button
        variant="neutral"
        label={t('common.keepEditing')}
        onPress={() => setIsAsking(false)}
      />
    </>
  );
  const actions = (errorText ?? buttons) && (
    <>
      {errorText !== undefined && <ErrorText text={errorText} />}
      {buttons}
    </>
  );
  return (
    <Sheet
      title={title}
      footer={isAsking ? question : actions}
      onClose={() => (hasTypedText() ? setIsAsking(!isAsking) : onClose())}
    >
      {children}
    </Sheet>
  );
}
