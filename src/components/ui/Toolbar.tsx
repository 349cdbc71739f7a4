import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

/** Search and filter controls that stay in place above a scrolling list. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
