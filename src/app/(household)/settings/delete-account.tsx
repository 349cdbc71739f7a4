import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useApiErrorMessage } from '@/hooks/useApiErrorMessage';
import { useAuthUser, useDeleteAccount } from '@/hooks/useAuth';

const CONFIRMATION_WORD = 'DELETE';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const email = useAuthUser()?.email ?? '';
  const deleteAccount = useDeleteAccount();
  const errorMessage = useApiErrorMessage(deleteAccount.error);
  const [typedWord, setTypedWord] = useState('');

  function getButtonLabel(): string {
    if (deleteAccount.isPending) {
      return t('account.deletion.progress');
    }
    return deleteAccount.isError ? t('common.retry') : t('account.deletion.open');
  }

  return (
    <StackScreen
      title={t('account.deletion.title')}
      footer={
        <Button
          variant="destructive"
          label={getButtonLabel()}
          disabled={typedWord.trim().toUpperCase() !== CONFIRMATION_WORD}
          isLoading={deleteAccount.isPending}
          onPress={() => deleteAccount.mutate()}
        />
      }
    >
      <ScrollContent>
        <Notice tone="danger" icon="warning-outline" message={t('account.deletion.warning')} />
        <Text>{t('account.deletion.message', { email })}</Text>
        <Text color="textMuted">{t('account.deletion.keepCopy')}</Text>
        <TextField
          label={t('account.deletion.prompt', { word: CONFIRMATION_WORD })}
          value={typedWord}
          onChangeText={setTypedWord}
          error={errorMessage}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </ScrollContent>
    </StackScreen>
  );
}
