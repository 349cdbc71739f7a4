import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { Text } from './Text';

interface PageHeadingProps {
  title: string;
  message: string;
}

/** The large question or instruction that opens a sign-in or onboarding step. */
export function PageHeading({ title, message }: PageHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="input" color="textMuted">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
});
