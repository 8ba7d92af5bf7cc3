import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';
import { MAXIMUM_NAME_LENGTH } from '@/storage/savedWorkFields';

import { LabeledInput, type LabeledInputProps } from '../common/LabeledInput';

interface FormInputProps<Fields extends FieldValues> extends LabeledInputProps {
  control: Control<Fields>;
  name: Path<Fields>;
  requiredText?: string;
  maximumLength?: number;
}

/** A text input of a saved-work form, which words the length errors of its schema. */
export function FormInput<Fields extends FieldValues>({
  control,
  name,
  requiredText,
  maximumLength = MAXIMUM_NAME_LENGTH,
  ...inputProps
}: FormInputProps<Fields>) {
  const { t } = useFormatter();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const lengthErrors: Record<string, string | undefined> = {
    too_small: requiredText,
    too_big: t('savedWork.form.tooLong', { maximum: maximumLength }),
  };
  return (
    <LabeledInput
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorText={error && (lengthErrors[error.type] ?? error.message)}
    />
  );
}
