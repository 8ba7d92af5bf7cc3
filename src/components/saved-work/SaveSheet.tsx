import { useController, type Control } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';

import { useSaveSheet, type SaveSheetOptions } from '@/hooks/saved-work/useSaveSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { RecordFields } from '@/storage/savedWorkFields';
import { spacing } from '@/theme/metrics';

import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { FormInput } from './FormInput';
import { FormSheet } from './FormSheet';
import { ProjectSelector } from './ProjectSelector';

/** The label toggles too, since a switch alone is too small for a gloved thumb. */
function FavoriteSwitch({ control }: { control: Control<RecordFields> }) {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { value: isFavorite, onChange } = useController({ control, name: 'isFavorite' }).field;
  return (
    <View style={styles.switchRow}>
      <Touchable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={[styles.switchRow, styles.switchLabel]}
        onPress={() => onChange(!isFavorite)}
      >
        <Icon
          name={isFavorite ? 'star' : 'star-outline'}
          color={isFavorite ? 'accent' : 'textPrimary'}
        />
        <ThemedText weight="semibold">{t('savedWork.favorite')}</ThemedText>
      </Touchable>
      <Switch
        aria-label={t('savedWork.favorite')}
        value={isFavorite}
        onValueChange={onChange}
        hitSlop={spacing.md}
        thumbColor={colors.switchThumb}
        trackColor={{ false: colors.inputBorder, true: colors.accent }}
      />
    </View>
  );
}

interface SaveSheetProps extends SaveSheetOptions {
  /** The title of a record that already has these inputs. */
  duplicateTitle?: string;
}

export function SaveSheet({ duplicateTitle, ...options }: SaveSheetProps) {
  const { t } = useFormatter();
  const { form, errorText, hasTypedText, saveAsNew, updateRecord } = useSaveSheet(options);
  const isDuplicate = duplicateTitle !== undefined && !updateRecord;

  const buttons = updateRecord ? (
    <>
      <Button label={t('savedWork.save.update')} onPress={updateRecord} />
      <Button variant="secondary" label={t('savedWork.save.saveAsNew')} onPress={saveAsNew} />
    </>
  ) : (
    <Button label={t('common.save')} onPress={saveAsNew} />
  );

  return (
    <FormSheet
      title={t('savedWork.save.title')}
      hasTypedText={hasTypedText}
      errorText={errorText}
      buttons={buttons}
      onClose={options.onClose}
    >
      {isDuplicate && (
        <Callout
          tone="info"
          icon="bookmark"
          title={t('savedWork.save.alreadySaved', { title: duplicateTitle })}
        />
      )}
      <FormInput
        selectTextOnFocus
        enterKeyHint="done"
        control={form.control}
        name="title"
        label={t('savedWork.form.title')}
        requiredText={t('savedWork.form.titleRequired')}
      />
      <ProjectSelector form={form} />
      <FavoriteSwitch control={form.control} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  switchLabel: { flex: 1 },
});
