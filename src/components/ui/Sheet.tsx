import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Overlay } from './Overlay';
import { Text } from './Text';

function SheetBackground() {
  const { colors } = useTheme();
  const sheetColors = { backgroundColor: colors.background, borderColor: colors.border };
  return <View style={[StyleSheet.absoluteFill, styles.background, sheetColors]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />;
}

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Leaves drags on the content to the content, such as a picker wheel. */
  hasContentGestures?: boolean;
  onClose: () => void;
  /** Rendered by the screen's `OverlayHost`. Text fields belong in a route instead. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while mounted. */
export function Sheet({
  title,
  subtitle,
  hasContentGestures = false,
  onClose,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        enablePanDownToClose
        enableContentPanningGesture={!hasContentGestures}
        onClose={onClose}
        topInset={insets.top + spacing.xl}
        // The library's defaults announce English labels and merge the content into one element.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <View>
              <Text role="heading" variant="subheading">
                {title}
              </Text>
              {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    opacity: 0.5,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
