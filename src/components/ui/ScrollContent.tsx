import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/layout';

import { FLOATING_AREA_HEIGHT } from './Screen';

/** Keeps a field's message and the save button between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 132;

/** A screen's scrolling body, with the gutter and the gap between cards. */
export function ScrollContent(scrollProps: Pick<ScrollViewProps, 'children' | 'refreshControl'>) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: FLOATING_AREA_HEIGHT,
  },
});
