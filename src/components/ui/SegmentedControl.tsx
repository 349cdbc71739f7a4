import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { useIsLargeTextLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { IconLabel } from './IconLabel';
import type { Option } from './OptionSheet';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeTextLayout();
  const selectedStyle = {
    backgroundColor: colors.background,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.horizontal, { backgroundColor: colors.control }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.equalWidth, isSelected && selectedStyle]}
          >
            <IconLabel
              icon={option.icon}
              label={option.label}
              variant="captionStrong"
              color={isSelected ? 'text' : 'textMuted'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  track: { padding: spacing.xxs, borderRadius: radii.control },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - spacing.xxs,
  },
});
