import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** The current value and a chevron, for a row's `trailing`. */
export function RowDisclosure({ value }: { value?: string }) {
  return (
    <>
      {value ? (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
