import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;
const MIN_TWO_COLUMN_WIDTH = 290;
const MIN_REGULAR_HEIGHT = 680;

/** The window's width in unscaled text units. */
function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a narrow phone or with larger text, where decoration gives its space to the text. */
export function useIsCompactLayout(): boolean {
  return useTextWidth() < MIN_REGULAR_WIDTH;
}

/** True where the text is so large that a title and a value may not fit on one line. */
export function useIsLargeTextLayout(): boolean {
  return useTextWidth() < MIN_TWO_COLUMN_WIDTH;
}

/** True on a short phone, where Today's first Save button would otherwise be out of view. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
