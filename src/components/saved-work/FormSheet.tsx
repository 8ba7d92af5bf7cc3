import { useState, type ReactNode } from 'react';

import { DiscardQuestion } from '../common/DiscardQuestion';
import { ErrorText } from '../common/ErrorText';
import { Sheet } from '../common/Sheet';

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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const question = (
    <DiscardQuestion onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />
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
      footer={isConfirmingDiscard ? question : actions}
      onClose={() => (hasTypedText() ? setIsConfirmingDiscard(!isConfirmingDiscard) : onClose())}
    >
      {children}
    </Sheet>
  );
}
