import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Bottle } from './Bottle';
import { Icon, type IconName } from './Icon';

interface IllustrationProps {
  /** Defaults to the empty bottle. */
  icon?: IconName;
  size?: number;
}

export function Illustration({ icon, size = 148 }: IllustrationProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.primaryTint }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.45)} color="primary" />
      ) : (
        <Bottle qtyMl={0} height={size * 0.65} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
