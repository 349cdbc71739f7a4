import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { ConfirmationDialog } from './ConfirmationDialog';
import { ToastBar } from './ToastBar';

/** The bottom padding that lets content scroll clear of a toast or a floating button. */
export const FLOATING_AREA_HEIGHT = 84;

/** Only the focused screen shows the toast and the dialog, so that they appear above modals. */
function FocusedScreenFeedback() {
  const isFocused = useIsFocused();
  return (
    isFocused && (
      <>
        <ToastBar />
        <ConfirmationDialog />
      </>
    )
  );
}

interface ScreenProps {
  edges?: readonly Edge[];
  header?: ReactNode;
  footer?: ReactNode;
  floatingAction?: ReactNode;
  children: ReactNode;
}

/** The frame that `TabScreen` and `StackScreen` share. */
export function Screen({ edges, header, footer, floatingAction, children }: ScreenProps) {
  const { colors } = useTheme();

  return (
    <SafeAreaView edges={edges} style={[styles.fill, { backgroundColor: colors.background }]}>
      {header}
      <View style={styles.fill}>
        {children}
        <View style={styles.floatingArea}>
          {floatingAction}
          <FocusedScreenFeedback />
        </View>
      </View>
      {footer}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingArea: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
