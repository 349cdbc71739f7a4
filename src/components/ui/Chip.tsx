import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { IconLabel } from './IconLabel';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  role = 'button',
  icon,
  trailingIcon,
  isSelected = false,
  ...touchableProps
}: ChipProps) {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceRaised, borderColor: colors.border };

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View style={[styles.pill, pillColors]}>
        <IconLabel
          icon={icon}
          label={label}
          variant="captionStrong"
          color={color}
          numberOfLines={1}
        />
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    flexShrink: 1,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
