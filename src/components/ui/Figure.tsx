import type { TextVariant } from '@/constants/typography';
import { useIsCompactLayout } from '@/hooks/useLayout';

import { Text, type TextProps } from './Text';

const MAX_FULL_SIZE_LENGTH = 10;

/** A long amount is set smaller, so that no digit is cut off. */
export function getFigureVariant(text: string): TextVariant {
  return text.length > MAX_FULL_SIZE_LENGTH ? 'heading' : 'figure';
}

interface FigureProps extends Pick<TextProps, 'color' | 'align'> {
  children: string;
}

/** A large amount on one line. */
export function Figure({ children, ...textProps }: FigureProps) {
  const isCompact = useIsCompactLayout();

  return (
    <Text
      variant={isCompact ? 'heading' : getFigureVariant(children)}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    >
      {children}
    </Text>
  );
}
