import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function FormNoteField<Input extends FieldValues, Output>(
  fieldProps: Pick<FormTextFieldProps<Input, Output>, 'control' | 'name'>,
) {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('common.note')}
      placeholder={t('common.optional')}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      {...fieldProps}
    />
  );
}
