import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { spacing } from '@/constants/layout';

export function PasswordField(fieldProps: TextFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
      color="textMuted"
      onPress={() => setIsVisible(!isVisible)}
      style={styles.button}
    />
  );

  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={visibilityButton}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.md },
});
