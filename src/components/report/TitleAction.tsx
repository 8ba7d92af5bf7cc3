import { useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { MAXIMUM_NAME_LENGTH } from '@/storage/savedWorkFields';

import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { LabeledInput } from '../common/LabeledInput';
import { Sheet } from '../common/Sheet';
import { ThemedText } from '../common/ThemedText';

interface TitleActionProps {
  title: string;
  onChange: (title: string) => void;
}

/** Every way of closing the sheet applies the title, so nothing that was typed is lost. */
export function TitleAction({ title, onChange }: TitleActionProps) {
  const { t } = useFormatter();
  const [draftTitle, setDraftTitle] = useState<string>();

  function closeSheet() {
    if (draftTitle !== undefined && draftTitle !== title) onChange(draftTitle);
    setDraftTitle(undefined);
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('report.preview.changeTitle')}
        onPress={() => setDraftTitle(title)}
      />
      {draftTitle !== undefined && (
        <Sheet
          title={t('report.preview.reportTitle')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <LabeledInput
            autoFocus
            selectTextOnFocus
            label={t('savedWork.form.title')}
            value={draftTitle}
            maxLength={MAXIMUM_NAME_LENGTH}
            returnKeyType="done"
            onChangeText={setDraftTitle}
            onSubmitEditing={closeSheet}
          />
          <ThemedText variant="caption" color="textTertiary">
            {t('report.preview.titleNote')}
          </ThemedText>
        </Sheet>
      )}
    </>
  );
}
