import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useTheme } from '@/hooks/useTheme';

import { ErrorScreen } from './ErrorScreen';

/** Every stack's screens draw their own header and have an overlay host and an error boundary. */
export function useStackProps(): ComponentProps<typeof Stack> {
  const { colors } = useTheme();

  return {
    screenOptions: { headerShown: false, contentStyle: { backgroundColor: colors.background } },
    screenLayout: ({ children }) => <OverlayHost>{children}</OverlayHost>,
    unstable_screenErrorBoundary: ErrorScreen,
  };
}
