import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';

import { Bottle } from '@/components/ui/Bottle';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useIsShortLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { LanguageButton } from './LanguageButton';

const LOGO_QTY_ML = 1200;
const LOGO_HEIGHT_RATIO = 0.16;
const BACK_WAVE_PATH = 'M0 14c55 16 95 4 160-7s130 22 230 0v45H0z';
const FRONT_WAVE_PATH = 'M0 34c70-26 130-20 200-3s120 18 190-10v31H0z';

export function BrandHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortLayout();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.header, { backgroundColor: colors.hero, paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.brand, isShort && styles.shortBrand]}>
        <View style={styles.language}>
          <LanguageButton />
        </View>
        <Bottle isOnHero qtyMl={LOGO_QTY_ML} height={height * LOGO_HEIGHT_RATIO} />
        <Text role="heading" variant="figure" color="onHero" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text variant="input" color="onHeroMuted" align="center">
          {t('auth.tagline')}
        </Text>
      </View>
      <Svg
        width="100%"
        height={52}
        viewBox="0 0 390 52"
        preserveAspectRatio="none"
        aria-hidden
        style={styles.waves}
      >
        <Path d={BACK_WAVE_PATH} fill={colors.onHero} opacity={0.2} />
        <Path d={FRONT_WAVE_PATH} fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends through the padding of `ScrollContent`.
  header: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  brand: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: 44,
    paddingBottom: spacing.lg,
  },
  shortBrand: { paddingTop: spacing.md, paddingBottom: 0 },
  language: { position: 'absolute', top: spacing.xs, right: spacing.lg },
  name: { marginTop: spacing.sm },
  waves: { marginBottom: -1 },
});
