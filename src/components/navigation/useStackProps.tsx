import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useTheme } from '@/hooks/useTheme';

import { ErrorScreen } from './ErrorScreen';

/** Every stack's screens draw their own header and have an overlay host and an error boundary. */
export function useStackProps(): ComponentProps<typeof Stack> {
  const { colors } = useTheme();

  return {
    screenOptions: { headerShown: false, contentStyle: { backgroundColor: colors.background } },
    // An iOS modal has other insets than the window, and no provider above it in the view tree.
    screenLayout: ({ children }) => (
      <SafeAreaProvider>
        <OverlayHost>{children}</OverlayHost>
      </SafeAreaProvider>
    ),
    unstable_screenErrorBoundary: ErrorScreen,
  };
}
