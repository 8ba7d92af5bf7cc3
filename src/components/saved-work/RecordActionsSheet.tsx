import type { CalculationSummary } from '@/calculators/savedCalculation';
import { useRecordActions, type RecordActions } from '@/hooks/saved-work/useRecordActions';
import { useFormatter } from '@/hooks/useFormatter';
import type { TranslationKey } from '@/i18n/translationKeys';
import type { ListedCalculation } from '@/storage/calculationSummaries';
import type { IconName } from '@/theme/icons';

import { Button } from '../common/Button';
import { DividedRows } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { FormInput } from './FormInput';
import { FormSheet } from './FormSheet';
import { ProjectSelector } from './ProjectSelector';

type MenuItem = [labelKey: TranslationKey, icon: IconName, onPress: () => void];

function listMenuItems({ isFavorite }: CalculationSummary, actions: RecordActions): MenuItem[] {
  return [
    ['savedWork.actions.rename', 'create-outline', () => actions.setStep('rename')],
    ['savedWork.actions.move', 'folder-outline', () => actions.setStep('move')],
    isFavorite
      ? ['savedWork.actions.removeFavorite', 'star', actions.toggleFavorite]
      : ['savedWork.actions.addFavorite', 'star-outline', actions.toggleFavorite],
    ['common.duplicate', 'copy-outline', actions.duplicateRecord],
    ['report.exportPdf', 'document-text-outline', actions.exportRecord],
  ];
}

interface RecordActionsSheetProps {
  record: ListedCalculation;
  onClose: () => void;
}

export function RecordActionsSheet({ record, onClose }: RecordActionsSheetProps) {
  const { t } = useFormatter();
  const actions = useRecordActions(record, onClose);
  const { step, form, submitRename, submitMove } = actions;
  const menuItems = record.isReadable ? listMenuItems(record, actions) : [];
  const buttons = {
    menu: undefined,
    rename: <Button label={t('common.save')} onPress={submitRename} />,
    move: <Button label={t('savedWork.actions.confirmMove')} onPress={submitMove} />,
  };

  return (
    <FormSheet
      title={step === 'menu' ? record.title : t(`savedWork.actions.${step}`)}
      hasTypedText={actions.hasTypedText}
      errorText={actions.errorText}
      buttons={buttons[step]}
      onClose={onClose}
    >
      {step === 'menu' && (
        <DividedRows>
          {menuItems.map(([labelKey, icon, onPress]) => (
            <ListRow
              key={labelKey}
              icon={icon}
              title={t(labelKey)}
              trailing={null}
              onPress={onPress}
            />
          ))}
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('common.delete')}
            trailing={null}
            onPress={actions.deleteRecord}
          />
        </DividedRows>
      )}
      {step === 'rename' && (
        <FormInput
          autoFocus
          enterKeyHint="done"
          control={form.control}
          name="title"
          label={t('savedWork.form.title')}
          requiredText={t('savedWork.form.titleRequired')}
          onSubmitEditing={submitRename}
        />
      )}
      {step === 'move' && <ProjectSelector form={form} />}
    </FormSheet>
  );
}
