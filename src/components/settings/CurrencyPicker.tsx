import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Notice } from '@/components/ui/Notice';
import { RowValue } from '@/components/ui/RowValue';
import { SearchField } from '@/components/ui/SearchField';
import { StackScreen } from '@/components/ui/StackScreen';
import { Toolbar } from '@/components/ui/Toolbar';
import { CURRENCIES, getCurrencyName } from '@/domain/currency';
import { createTextMatcher } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';

interface CurrencyPickerProps {
  value: string;
  /** Stored amounts are minor units, so other decimal places would change their value. */
  requiredDecimalPlaces?: number;
  onSelect: (currency: string) => void;
}

export function CurrencyPicker({ value, requiredDecimalPlaces, onSelect }: CurrencyPickerProps) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const [query, setQuery] = useState('');
  const isRestricted = requiredDecimalPlaces !== undefined;

  const namedCurrencies = useMemo(
    () =>
      CURRENCIES.map((currency) => ({ ...currency, name: getCurrencyName(currency.id, locale) })),
    [locale],
  );
  const matchesQuery = createTextMatcher(query);
  const currencies = namedCurrencies
    .filter(({ decimalPlaces }) => !isRestricted || decimalPlaces === requiredDecimalPlaces)
    .filter(({ id, name, englishName, countries }) =>
      matchesQuery([id, name, englishName, ...countries].join(' ')),
    )
    .sort((first, second) => Number(second.id === value) - Number(first.id === value));

  return (
    <StackScreen title={t('currency.title')}>
      <Toolbar>
        <SearchField label={t('currency.search')} value={query} onChangeText={setQuery} />
      </Toolbar>
      <GroupedList
        items={currencies}
        getGroupKey={({ id }) => (id === value ? 'selected' : 'others')}
        renderRow={({ id, name }) => (
          <ChoiceRow
            role="radio"
            title={name}
            trailing={<RowValue value={id} color="textMuted" />}
            isChecked={id === value}
            onPress={() => onSelect(id)}
          />
        )}
        header={
          isRestricted && (
            <Notice message={t('currency.restriction', { decimalPlaces: requiredDecimalPlaces })} />
          )
        }
        emptyState={
          <EmptyState
            isInline
            icon="search-outline"
            title={t('currency.noMatchesTitle')}
            message={t('currency.noMatchesMessage')}
          />
        }
      />
    </StackScreen>
  );
}
