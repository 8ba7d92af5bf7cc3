import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  createProject,
  findProjectIdByName,
  updateProject,
  type Project,
  type ProjectFields,
} from '@/storage/projectRepository';
import { projectFieldsSchema } from '@/storage/savedWorkFields';

import { useAppEnvironment } from '../useAppEnvironment';
import { useDatabaseWrite } from '../useDatabase';
import { useFormatter } from '../useFormatter';

/** Edits `project`, or creates one if it is undefined. */
export function useProjectForm(project: Project | undefined, onSaved: () => void) {
  const { database, services } = useAppEnvironment();
  const { t } = useFormatter();
  const writeDatabase = useDatabaseWrite('savedWork');
  const [projectId] = useState(() => project?.id ?? services.createId());
  const [errorText, setErrorText] = useState<string>();
  const form = useForm<ProjectFields>({
    defaultValues: { name: project?.name ?? '', notes: project?.notes ?? '' },
    resolver: zodResolver(projectFieldsSchema),
  });
  const { isDirty } = form.formState;

  function saveProject(fields: ProjectFields) {
    if ((findProjectIdByName(database, fields.name) ?? projectId) !== projectId) {
      form.setError('name', { message: t('savedWork.form.nameTaken') });
      return;
    }
    const writeProject = project ? updateProject : createProject;
    const outcome = writeDatabase(() =>
      writeProject(database, projectId, fields, services.getCurrentTime()),
    );
    if (outcome.ok) onSaved();
    else setErrorText(outcome.errorText);
  }

  return {
    form,
    errorText,
    hasTypedText: () => isDirty,
    submitForm: () => void form.handleSubmit(saveProject)(),
  };
}
