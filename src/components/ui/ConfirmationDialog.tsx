import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { resolveConfirmation, useConfirmationStore } from '@/stores/confirmationStore';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows the request of `requestConfirmation`. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const request = useConfirmationStore((state) => state.request);

  if (!request) {
    return null;
  }
  return (
    <Overlay label={request.title} onClose={() => resolveConfirmation(false)}>
      <View style={[styles.dialog, { backgroundColor: colors.surfaceRaised }]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="subheading">
            {request.title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {request.message}
          </Text>
          <Button
            variant={request.isDestructive ? 'destructive' : 'primary'}
            label={request.confirmLabel}
            onPress={() => resolveConfirmation(true)}
          />
          <Button
            variant="secondary"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => resolveConfirmation(false)}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '80%',
    borderRadius: radii.hero,
  },
  content: { gap: spacing.sm, padding: spacing.lg + spacing.xs },
  message: { marginBottom: spacing.sm },
});
