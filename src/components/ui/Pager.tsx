import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';

interface PagerProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** A title between a previous and a next arrow. */
export function Pager({
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: PagerProps) {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        color="primary"
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        color="primary"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
