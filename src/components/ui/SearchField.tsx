import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.control }]}>
      <Icon name="search-outline" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        variant="body"
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
