import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True on a narrow phone or with large text, where decoration gives its space to the text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
