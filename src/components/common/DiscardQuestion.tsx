import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';

import { Button } from './Button';
import { ThemedText } from './ThemedText';

interface DiscardQuestionProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/** Replaces the footer of a sheet that is being closed over typed text. */
export function DiscardQuestion({ onDiscard, onKeepEditing }: DiscardQuestionProps) {
  const { t } = useFormatter();
  const question = t('common.discardQuestion');
  useAnnouncement(question);
  return (
    <>
      <ThemedText role="alert" variant="heading" align="center">
        {question}
      </ThemedText>
      <Button variant="danger" label={t('common.discard')} onPress={onDiscard} />
      <Button variant="neutral" label={t('common.keepEditing')} onPress={onKeepEditing} />
    </>
  );
}
