import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ProjectFormSheet } from '@/components/saved-work/ProjectFormSheet';
import { ProjectOverview } from '@/components/saved-work/ProjectOverview';
import { RecordList } from '@/components/saved-work/RecordList';
import { useProjectScreen } from '@/hooks/saved-work/useProjectScreen';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/routes';

function MissingProject() {
  const { t } = useFormatter();
  return (
    <Screen>
      <ScreenHeader title={t('savedWork.form.project')} />
      <ScreenScrollView>
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('savedWork.project.missing.title')}
          message={t('savedWork.project.missing.message')}
        />
      </ScreenScrollView>
    </Screen>
  );
}

export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>) {
  const { t } = useFormatter();
  const { project, readPage, sheet, setSheet, confirmDelete, exportProject } = useProjectScreen(
    route.params.projectId,
  );
  if (!project) return <MissingProject />;

  const count = project.calculationCount;
  const editProject = () => setSheet({ type: 'edit' });
  const closeSheet = () => setSheet(undefined);
  const actions = (
    <>
      <IconButton icon="create-outline" label={t('savedWork.project.edit')} onPress={editProject} />
      <IconButton
        icon="trash-outline"
        label={t('savedWork.project.delete')}
        onPress={() => setSheet({ type: 'delete' })}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="calculator-outline"
      title={t('savedWork.empty.project.title')}
      message={t('savedWork.empty.project.message')}
    >
      <Button label={t('savedWork.openCalculator')} onPress={() => navigation.popTo('Home')} />
    </EmptyState>
  );

  return (
    <Screen>
      <ScreenHeader title={t('savedWork.form.project')} actions={actions} />
      <RecordList
        layout="project"
        readPage={readPage}
        header={<ProjectOverview project={project} onEdit={editProject} />}
        emptyState={emptyState}
      />
      {count > 0 && (
        <ScreenFooter>
          <Button
            icon="document-text-outline"
            label={t('savedWork.project.exportAll')}
            style={styles.footerButton}
            onPress={exportProject}
          />
        </ScreenFooter>
      )}
      {sheet?.type === 'edit' && <ProjectFormSheet project={project} onClose={closeSheet} />}
      {sheet?.type === 'delete' && (
        <ConfirmationSheet
          title={t('common.deleteQuestion', { name: project.name })}
          message={
            count > 0
              ? t('savedWork.project.deleteMessage', { count })
              : t('savedWork.project.deleteEmptyMessage')
          }
          confirmLabel={t('savedWork.project.delete')}
          errorText={sheet.errorText}
          onConfirm={confirmDelete}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footerButton: { flex: 1 } });
