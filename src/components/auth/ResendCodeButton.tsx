import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useApiErrorMessage } from '@/hooks/useApiErrorMessage';
import { useRequestCode } from '@/hooks/useAuth';
import { showToast } from '@/stores/toastStore';

import { RESEND_DELAY_SECONDS } from './useCodeRequest';

const MS_PER_SECOND = 1000;

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function ResendCodeButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const errorMessage = useApiErrorMessage(requestCode.error);
  // The clock is read on each tick, because timers pause while the user is in the mail app.
  const [nowMs, setNowMs] = useState(Date.now);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor((nowMs - sentAtMs) / MS_PER_SECOND);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), MS_PER_SECOND);
    return () => clearInterval(interval);
  }, []);

  function handleCodeSent() {
    setSentAtMs(Date.now());
    setNowMs(Date.now());
    showToast({ message: t('auth.codeResent') });
  }

  if (remainingSeconds > 0) {
    return (
      <Text color="textMuted" isTabular>
        {t('auth.resendCountdown', { time: formatCountdown(remainingSeconds) })}
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="text"
        shape="inline"
        label={t('auth.resend')}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: handleCodeSent })}
        style={styles.button}
      />
      <FieldError message={errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
