import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** A `TextField` bound to the string field `name` of a react-hook-form form. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={error?.message}
      {...fieldProps}
    />
  );
}
