import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { durationsMs } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { useIsTopOverlay } from './OverlayHost';

interface OverlayProps {
  label: string;
  /** Called on a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** The modal layer of a sheet or a dialog. It is open while mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTop = useIsTopOverlay();
  useAnnouncement(label);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal={isTop}
        aria-hidden={!isTop}
        aria-label={label}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(durationsMs.fast)}
        exiting={FadeOut.duration(durationsMs.fast)}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center' },
});
