import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function EmailField(fieldProps: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('auth.email')}
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
