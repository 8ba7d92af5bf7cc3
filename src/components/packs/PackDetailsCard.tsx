import { Controller } from 'react-hook-form';

import type { PackEditorController } from '@/hooks/packs/usePackEditor';
import { useFormatter } from '@/hooks/useFormatter';

import { BadgeRow, DataSourceBadge } from '../common/Badge';
import { Card } from '../common/Card';
import { LabeledInput, type LabeledInputProps } from '../common/LabeledInput';

type DetailsForm = PackEditorController['form'];

interface DetailInputProps extends Omit<LabeledInputProps, 'label'> {
  form: DetailsForm;
  name: 'name' | 'sourceNote';
}

function DetailInput({ form, name, ...inputProps }: DetailInputProps) {
  const { t } = useFormatter();
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
        <LabeledInput
          {...inputProps}
          ref={ref}
          label={t(`packs.editor.${name}`)}
          value={value}
          errorText={error?.message}
          onChangeText={onChange}
        />
      )}
    />
  );
}

export function PackDetailsCard({ form }: { form: DetailsForm }) {
  const { t } = useFormatter();
  return (
    <Card>
      <DetailInput form={form} name="name" enterKeyHint="done" />
      <DetailInput
        form={form}
        name="sourceNote"
        isOptional
        multiline
        placeholder={t('packs.editor.sourceNotePlaceholder')}
      />
      <BadgeRow>
        <DataSourceBadge dataSource="unverified" />
      </BadgeRow>
    </Card>
  );
}
