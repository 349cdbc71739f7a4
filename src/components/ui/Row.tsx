import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ControlProps = Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'>;

export interface RowProps extends ControlProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  ...controlProps
}: RowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row} {...controlProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg - spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '50%' },
});
