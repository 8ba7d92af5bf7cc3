import type { ConductorFormController } from '@/hooks/packs/useConductorForm';
import { useFormatter } from '@/hooks/useFormatter';

import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { ThemedText } from '../common/ThemedText';

interface ConductorFormFooterProps {
  controller: ConductorFormController;
  submitLabel: string;
  errorText?: string;
}

/** The discard question replaces the submit button, since a second sheet cannot open on iOS. */
export function ConductorFormFooter({
  controller,
  submitLabel,
  errorText,
}: ConductorFormFooterProps) {
  const { t } = useFormatter();
  if (controller.isAsking) {
    return (
      <>
        <ThemedText role="alert" variant="heading" align="center">
          {t('packs.row.discardQuestion')}
        </ThemedText>
        <Button variant="danger" label={t('common.discard')} onPress={controller.discard} />
        <Button
          variant="neutral"
          label={t('common.keepEditing')}
          onPress={controller.keepEditing}
        />
      </>
    );
  }
  return (
    <>
      {errorText !== undefined && <ErrorText text={errorText} />}
      <Button label={submitLabel} onPress={controller.submit} />
    </>
  );
}
