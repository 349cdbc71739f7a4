import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CurrencyPicker } from '@/components/settings/CurrencyPicker';
import { getDecimalPlaces } from '@/domain/currency';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettingsEditor } from '@/hooks/useSettingsEditor';
import { createNumberFormatter } from '@/i18n/numberFormatter';
import { requestConfirmation } from '@/stores/confirmationStore';

const EXAMPLE_AMOUNT = 60;

export default function CurrencyScreen() {
  const { t } = useTranslation();
  const { currency: currentCurrency, locale, formatMoney } = useFormatter();
  const { updateSettings } = useSettingsEditor();
  const decimalPlaces = getDecimalPlaces(currentCurrency);

  function confirmChange(currency: string): Promise<boolean> {
    const exampleMinor = EXAMPLE_AMOUNT * 10 ** decimalPlaces;
    return requestConfirmation({
      title: t('currency.confirmTitle', { currency }),
      message: t('currency.confirmMessage', {
        before: formatMoney(exampleMinor),
        after: createNumberFormatter(t, locale, currency).formatMoney(exampleMinor),
      }),
      confirmLabel: t('currency.confirm'),
    });
  }

  async function selectCurrency(currency: string) {
    if (currency === currentCurrency) {
      router.back();
    } else if ((await confirmChange(currency)) && (await updateSettings({ currency }))) {
      router.back();
    }
  }

  return (
    <CurrencyPicker
      value={currentCurrency}
      requiredDecimalPlaces={decimalPlaces}
      onSelect={selectCurrency}
    />
  );
}
