import type { FieldValues } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function FormMoneyField<Input extends FieldValues, Output>(
  fieldProps: FormTextFieldProps<Input, Output>,
) {
  const { currencySymbol } = useFormatter();
  return (
    <FormTextField
      prefix={currencySymbol}
      inputMode="decimal"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
