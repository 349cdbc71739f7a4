import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SelectRow } from '@/components/ui/SelectRow';
import { Tile } from '@/components/ui/Tile';
import { useFormatter } from '@/hooks/useFormatter';
import { setAppearancePreference, usePreferencesStore } from '@/stores/preferencesStore';

import { useLanguageSelect } from './useLanguageSelect';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferenceSection() {
  const { t } = useTranslation();
  const { currency, currencySymbol } = useFormatter();
  const languageSelect = useLanguageSelect();
  const appearance = usePreferencesStore((state) => state.appearance);

  return (
    <>
      <SectionHeader title={t('settings.preferences')} />
      <RowGroup>
        <NavigationRow
          leading={<Tile icon="cash-outline" />}
          title={t('currency.title')}
          value={currencySymbol === currency ? currency : `${currencySymbol} ${currency}`}
          onPress={() => router.navigate('/settings/currency')}
        />
        <SelectRow icon="language-outline" {...languageSelect} />
        <SelectRow
          icon="contrast"
          title={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={appearance}
          onChange={setAppearancePreference}
        />
      </RowGroup>
    </>
  );
}
