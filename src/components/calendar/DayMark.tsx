import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radii } from '@/constants/layout';
import type { DayStatus } from '@/domain/days';
import { useTheme } from '@/hooks/useTheme';

const MARK_SIZE = 14;
const DOT_SIZE = 9;

/** A dot, a half dot, a cross or a blank of the same size. */
export function DayMark({ status }: { status: DayStatus }) {
  const { colors } = useTheme();
  const hasDot = status === 'logged' || status === 'partlyLogged';
  const fillWidth = status === 'logged' ? '100%' : '50%';

  return (
    <View style={styles.mark}>
      {status === 'noDelivery' && <Icon name="close" size={MARK_SIZE} color="textMuted" />}
      {hasDot && (
        <View style={styles.dot}>
          <View style={[styles.fill, { width: fillWidth, backgroundColor: colors.primary }]} />
          <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: colors.primary }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: MARK_SIZE, height: MARK_SIZE, alignItems: 'center', justifyContent: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%' },
  ring: { borderRadius: radii.pill, borderWidth: 1.5 },
});
