import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { EmailField } from '@/components/auth/EmailField';
import { PasswordField } from '@/components/auth/PasswordField';
import { useCodeRequest, type CodePurpose } from '@/components/auth/useCodeRequest';
import { useEmailField } from '@/components/auth/useEmailField';
import { Button } from '@/components/ui/Button';
import { PageHeading } from '@/components/ui/PageHeading';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useApiErrorMessage } from '@/hooks/useApiErrorMessage';
import { useSignIn } from '@/hooks/useSignIn';

export default function PasswordScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string }>();
  const { submitEmail, ...emailField } = useEmailField(params.email);
  const codeRequest = useCodeRequest();
  const signIn = useSignIn();
  const signInError = useApiErrorMessage(signIn.error);
  const passwordInput = useRef<TextInput>(null);
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitPassword() {
    setIsSubmitted(true);
    codeRequest.reset();
    submitEmail((email) => {
      if (password !== '') {
        signIn.mutate({ email, password });
      }
    });
  }

  function sendCode(purpose: CodePurpose) {
    submitEmail((email) => codeRequest.sendCode(email, purpose));
  }

  return (
    <StackScreen
      footer={
        <Button
          label={t('auth.signIn')}
          isLoading={signIn.isPending || codeRequest.isPending}
          onPress={submitPassword}
        />
      }
    >
      <ScrollContent>
        <PageHeading title={t('auth.passwordTitle')} message={t('auth.passwordMessage')} />
        <EmailField
          {...emailField}
          error={emailField.error ?? codeRequest.errorMessage}
          textContentType="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          ref={passwordInput}
          label={t('auth.password')}
          autoComplete="current-password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
          error={isSubmitted && password === '' ? t('auth.passwordRequired') : signInError}
        />
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          disabled={codeRequest.isPending}
          onPress={() => sendCode('resetPassword')}
        />
        <Button
          variant="tinted"
          label={t('auth.signUp')}
          disabled={codeRequest.isPending}
          onPress={() => sendCode('signUp')}
        />
      </ScrollContent>
    </StackScreen>
  );
}
