import { useProjectForm } from '@/hooks/saved-work/useProjectForm';
import { useFormatter } from '@/hooks/useFormatter';
import type { Project } from '@/storage/projectRepository';
import { MAXIMUM_NOTES_LENGTH } from '@/storage/savedWorkFields';

import { Button } from '../common/Button';
import { FormInput } from './FormInput';
import { FormSheet } from './FormSheet';

/** Edits `project`, or creates one without it. */
export function ProjectFormSheet({ project, onClose }: { project?: Project; onClose: () => void }) {
  const { t } = useFormatter();
  const { form, errorText, hasTypedText, submitForm } = useProjectForm(project, onClose);
  return (
    <FormSheet
      title={t(project ? 'savedWork.project.edit' : 'savedWork.form.newProject')}
      hasTypedText={hasTypedText}
      errorText={errorText}
      buttons={
        <Button
          label={t(project ? 'common.save' : 'savedWork.project.create')}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <FormInput
        autoFocus={!project}
        enterKeyHint="next"
        submitBehavior="submit"
        control={form.control}
        name="name"
        label={t('savedWork.form.projectName')}
        requiredText={t('savedWork.form.nameRequired')}
        onSubmitEditing={() => form.setFocus('notes')}
      />
      <FormInput
        multiline
        isOptional
        control={form.control}
        name="notes"
        label={t('savedWork.form.notes')}
        maximumLength={MAXIMUM_NOTES_LENGTH}
      />
    </FormSheet>
  );
}
