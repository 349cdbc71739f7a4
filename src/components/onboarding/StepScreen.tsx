import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { PageHeading } from '@/components/ui/PageHeading';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useConfirmedSignOut } from '@/hooks/useConfirmedSignOut';
import { useTheme } from '@/hooks/useTheme';
import {
  ONBOARDING_STEP_COUNT,
  updateOnboardingDraft,
  useOnboardingStore,
} from '@/stores/onboardingStore';

interface StepScreenProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ title, message, footer, children }: StepScreenProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepIndex = useOnboardingStore((draft) => draft.stepIndex);
  const signOut = useConfirmedSignOut();
  const step = stepIndex + 1;
  useAnnouncement(title);

  /** Returns false on the first step, where Android's back button keeps its default action. */
  const showPreviousStep = useCallback(() => {
    if (stepIndex > 0) {
      updateOnboardingDraft({ stepIndex: stepIndex - 1 });
    }
    return stepIndex > 0;
  }, [stepIndex]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', showPreviousStep);
      return () => subscription.remove();
    }, [showPreviousStep]),
  );

  const progressBar = (
    <View style={[styles.track, { backgroundColor: colors.control }]}>
      <View style={[styles.progress, { flex: step, backgroundColor: colors.primary }]} />
      <View style={{ flex: ONBOARDING_STEP_COUNT - step }} />
    </View>
  );

  return (
    <StackScreen
      banner={progressBar}
      onDismiss={stepIndex > 0 ? showPreviousStep : signOut}
      action={
        <Text variant="captionStrong" color="textMuted" style={styles.counter}>
          {t('onboarding.step', { step, total: ONBOARDING_STEP_COUNT })}
        </Text>
      }
      footer={footer}
    >
      <ScrollContent>
        <PageHeading title={title} message={message} />
        {children}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: spacing.xs,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    borderRadius: radii.pill,
  },
  progress: { borderRadius: radii.pill },
  counter: { paddingRight: spacing.sm + spacing.xxs },
});
