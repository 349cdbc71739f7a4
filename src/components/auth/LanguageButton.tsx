import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLanguageSelect } from '@/components/settings/useLanguageSelect';
import { IconLabel } from '@/components/ui/IconLabel';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { LANGUAGE_NAMES } from '@/i18n/languages';

export function LanguageButton() {
  const { colors, language } = useTheme();
  const languageSelect = useLanguageSelect();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${languageSelect.title}: ${LANGUAGE_NAMES[language]}`}
        hitSlop={spacing.xs}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: colors.heroWave }]}
      >
        <IconLabel
          icon="language-outline"
          label={LANGUAGE_NAMES[language]}
          variant="captionStrong"
          color="onHero"
        />
      </Touchable>
      {isOpen && <OptionSheet onClose={() => setIsOpen(false)} {...languageSelect} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.chip,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
