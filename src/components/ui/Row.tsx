import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useIsLargeTextLayout } from '@/hooks/useLayout';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ControlProps = Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'>;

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
  const isLargeText = useIsLargeTextLayout();
  const layout = isLargeText ? wrappingStyles : columnStyles;

  const content = (
    <>
      {leading}
      <View style={layout.text}>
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
      {trailing && <View style={[styles.trailing, layout.trailing]}>{trailing}</View>}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, layout.row]}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={[styles.row, layout.row]} {...controlProps}>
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
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

const columnStyles = StyleSheet.create({
  row: { flexWrap: 'nowrap' },
  text: { flex: 1 },
  trailing: { maxWidth: '54%' },
});

/** A value that does not fit beside the text moves to a line of its own. */
const wrappingStyles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: spacing.xs },
  text: { flexGrow: 1, flexBasis: '60%' },
  trailing: { maxWidth: '100%', marginLeft: 'auto' },
});
