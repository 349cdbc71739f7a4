import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useTheme } from '@/hooks/useTheme';

function ErrorMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="construct-outline"
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

/** Has its own `ThemeProvider`, because the root boundary renders outside `AppProviders`. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <ErrorMessage onRetry={retry} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
