import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Tile } from '@/components/ui/Tile';
import { TimeChip } from '@/components/ui/TimeChip';
import { spacing } from '@/constants/layout';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createSupplier } from '@/domain/supplierEditing';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactLayout } from '@/hooks/useLayout';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSaveSettings } from '@/hooks/useSettings';
import { useSaveSupplier } from '@/hooks/useSuppliers';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';
import { updateOnboardingDraft, useOnboardingStore } from '@/stores/onboardingStore';

import { StepScreen } from './StepScreen';

export function ReminderStep() {
  const { t } = useTranslation();
  const { currency } = useFormatter();
  const isCompact = useIsCompactLayout();
  const draft = useOnboardingStore();
  const { requestPermission } = useNotificationPermission();
  const saveSupplier = useSaveSupplier();
  const saveSettings = useSaveSettings();
  const reportWrite = useWriteFeedback();

  /** Writes the settings last, because their presence ends onboarding. */
  async function saveHousehold(isReminderEnabled: boolean) {
    const supplier = createSupplier(draft.details, draft.schedule, new Date());
    const reminder = {
      ...DEFAULT_SETTINGS.reminder,
      enabled: isReminderEnabled,
      morningTime: draft.reminderTime,
    };
    await saveSupplier.mutateAsync({ id: draft.supplierId, supplier });
    await saveSettings.mutateAsync({ currency, reminder });
  }

  async function finishWithReminder() {
    await requestPermission();
    await reportWrite(saveHousehold(true));
  }

  const footer = (
    <>
      <Button label={t('onboarding.reminder.accept')} onPress={finishWithReminder} />
      <Button
        variant="text"
        label={t('onboarding.reminder.decline')}
        onPress={() => reportWrite(saveHousehold(false))}
      />
    </>
  );

  return (
    <StepScreen
      title={t('onboarding.reminder.title')}
      message={t('onboarding.reminder.message')}
      footer={footer}
    >
      {!isCompact && (
        <View style={styles.illustration}>
          <Illustration icon="notifications" />
        </View>
      )}
      <RowGroup>
        <Row
          leading={<Tile icon="alarm-outline" />}
          title={t('onboarding.reminder.time')}
          trailing={
            <TimeChip
              title={t('onboarding.reminder.time')}
              value={draft.reminderTime}
              onChange={(reminderTime) => updateOnboardingDraft({ reminderTime })}
            />
          }
        />
      </RowGroup>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingVertical: spacing.xl },
});
