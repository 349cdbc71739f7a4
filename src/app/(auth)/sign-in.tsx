import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandHeader } from '@/components/auth/BrandHeader';
import { EmailField } from '@/components/auth/EmailField';
import { useCodeRequest } from '@/components/auth/useCodeRequest';
import { useEmailField } from '@/components/auth/useEmailField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import { useRetainedRecords } from '@/hooks/useAuth';

export default function SignInScreen() {
  const { t } = useTranslation();
  const retained = useRetainedRecords();
  const { submitEmail, ...emailField } = useEmailField(retained?.email);
  const codeRequest = useCodeRequest();

  function sendCode() {
    submitEmail((email) => codeRequest.sendCode(email, 'signIn'));
  }

  const privacyLink = (
    <Touchable role="link" onPress={() => router.navigate('/privacy')} style={styles.privacyLink}>
      <Text variant="caption" color="textMuted" align="center">
        {t('auth.promise')}{' '}
        <Text variant="captionStrong" color="primary">
          {t('privacy.title')}
        </Text>
      </Text>
    </Touchable>
  );

  return (
    <Screen edges={['bottom']} footer={privacyLink}>
      <ScrollContent>
        <BrandHeader />
        <View>
          <Text role="heading" variant="subheading">
            {t('auth.title')}
          </Text>
          <Text color="textMuted">{t('auth.subtitle')}</Text>
        </View>
        {retained && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message={t('auth.retained', { count: retained.unsyncedCount, email: retained.email })}
          />
        )}
        <EmailField
          {...emailField}
          error={emailField.error ?? codeRequest.errorMessage}
          returnKeyType="send"
          onSubmitEditing={sendCode}
        />
        <Button label={t('auth.sendCode')} isLoading={codeRequest.isPending} onPress={sendCode} />
        <Button
          variant="text"
          label={t('auth.usePassword')}
          onPress={() =>
            router.navigate({ pathname: '/password', params: { email: emailField.value } })
          }
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyLink: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
