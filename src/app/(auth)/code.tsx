import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeField } from '@/components/auth/CodeField';
import { PasswordField } from '@/components/auth/PasswordField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import type { CodePurpose } from '@/components/auth/useCodeRequest';
import { Button } from '@/components/ui/Button';
import { PageHeading } from '@/components/ui/PageHeading';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import {
  CODE_LENGTH,
  isValidPassword,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@/domain/credentials';
import { useApiErrorMessage } from '@/hooks/useApiErrorMessage';
import { useSignIn } from '@/hooks/useSignIn';

export default function CodeScreen() {
  const { t } = useTranslation();
  const { email = '', purpose } = useLocalSearchParams<{ email?: string; purpose?: CodePurpose }>();
  const signIn = useSignIn();
  const signInError = useApiErrorMessage(signIn.error);
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const setsPassword = purpose === 'signUp' || purpose === 'resetPassword';
  const isCodeComplete = code.length === CODE_LENGTH;
  const isPasswordInvalid = setsPassword && !isValidPassword(password);
  const passwordRule = t('auth.passwordRule', {
    min: MIN_PASSWORD_LENGTH,
    max: MAX_PASSWORD_LENGTH,
  });

  function handleCodeChange(nextCode: string) {
    if (nextCode === code) {
      return;
    }
    setCode(nextCode);
    setIsSubmitted(false);
    signIn.reset();
    if (nextCode.length === CODE_LENGTH && !setsPassword) {
      signIn.mutate({ email, code: nextCode });
    }
  }

  function submitCode() {
    setIsSubmitted(true);
    if (isCodeComplete && !isPasswordInvalid) {
      signIn.mutate(setsPassword ? { email, code, password } : { email, code });
    }
  }

  return (
    <StackScreen
      footer={
        <Button label={t('common.continue')} isLoading={signIn.isPending} onPress={submitCode} />
      }
    >
      <ScrollContent>
        <PageHeading title={t('auth.codeTitle')} message={t('auth.codeMessage', { email })} />
        <CodeField
          value={code}
          onChange={handleCodeChange}
          error={isSubmitted && !isCodeComplete ? t('auth.codeIncomplete') : signInError}
        />
        <ResendCodeButton email={email} />
        {setsPassword && (
          <PasswordField
            label={t(`auth.newPassword.${purpose}`)}
            hint={purpose === 'resetPassword' ? t('auth.resetHint') : passwordRule}
            autoComplete="new-password"
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={submitCode}
            error={isSubmitted && isPasswordInvalid ? passwordRule : undefined}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
