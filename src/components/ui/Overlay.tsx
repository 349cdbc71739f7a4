import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { durationsMs } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Draws the overlays of one navigator screen above it. Each screen has its own host, because iOS
 * presents a modal route above every view of the root.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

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
  const setOverlayCount = useContext(OverlayCountContext);
  useAnnouncement(label);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount?.((count) => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      setOverlayCount?.((count) => count - 1);
    };
  }, [setOverlayCount]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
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
  content: { flex: 1 },
  overlay: { justifyContent: 'center' },
});
