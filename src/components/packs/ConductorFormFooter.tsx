import type { ConductorFormController } from '@/hooks/packs/useConductorForm';

import { Button } from '../common/Button';
import { DiscardQuestion } from '../common/DiscardQuestion';
import { ErrorText } from '../common/ErrorText';

interface ConductorFormFooterProps {
  controller: ConductorFormController;
  submitLabel: string;
  errorText?: string;
}

export function ConductorFormFooter({
  controller,
  submitLabel,
  errorText,
}: ConductorFormFooterProps) {
  if (controller.isConfirmingDiscard) {
    return (
      <DiscardQuestion onDiscard={controller.discard} onKeepEditing={controller.keepEditing} />
    );
  }
  return (
    <>
      {errorText !== undefined && <ErrorText text={errorText} />}
      <Button label={submitLabel} onPress={controller.submit} />
    </>
  );
}
