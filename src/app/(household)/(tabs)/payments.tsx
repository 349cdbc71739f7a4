import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openPaymentEditor } from '@/components/navigation/links';
import { BalanceCards } from '@/components/payments/BalanceCards';
import { PaymentFilterChip } from '@/components/payments/PaymentFilterChip';
import { PaymentList } from '@/components/payments/PaymentList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { ResultTotal } from '@/components/ui/ResultTotal';
import { SearchField } from '@/components/ui/SearchField';
import { TabScreen } from '@/components/ui/TabScreen';
import { Toolbar } from '@/components/ui/Toolbar';
import { compareNewestFirst, sumPayments } from '@/domain/payments';
import {
  countActiveFilters,
  filterPayments,
  searchPayments,
  type PaymentFilter,
} from '@/domain/paymentSearch';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

export default function PaymentsScreen() {
  const { t } = useTranslation();
  const { currency, locale, formatMoney } = useFormatter();
  const { payments } = useHousehold();
  const [filter, setFilter] = useState<PaymentFilter>({});
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [query, setQuery] = useState('');

  const sortedPayments = useMemo(() => [...payments].sort(compareNewestFirst), [payments]);
  const results = searchPayments(filterPayments(sortedPayments, filter), {
    query,
    currency,
    locale,
  });
  const isFiltered = query !== '' || countActiveFilters(filter) > 0;

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setQuery('');
  }

  function showAllPayments() {
    setFilter({});
    setQuery('');
  }

  const actions = (
    <>
      <IconButton
        icon={isSearchOpen ? 'close' : 'search-outline'}
        color="primary"
        label={isSearchOpen ? t('payments.search.close') : t('payments.search.open')}
        onPress={toggleSearch}
      />
      <PaymentFilterChip filter={filter} onChange={setFilter} />
    </>
  );
  const resultTotal = results.length > 0 && (
    <ResultTotal
      count={t('payments.count', { count: results.length })}
      total={formatMoney(sumPayments(results))}
    />
  );
  const emptyState = isFiltered ? (
    <EmptyState
      isInline
      icon="search-outline"
      title={t('payments.noMatches.title')}
      message={t('payments.noMatches.message')}
    >
      <Button variant="tinted" label={t('payments.noMatches.action')} onPress={showAllPayments} />
    </EmptyState>
  ) : (
    <EmptyState
      isInline
      icon="wallet-outline"
      title={t('payments.empty.title')}
      message={t('payments.empty.message')}
    />
  );

  return (
    <TabScreen
      title={t('payments.title')}
      actions={actions}
      floatingAction={
        <FloatingButton
          icon="add"
          label={t('payments.add')}
          onPress={() => openPaymentEditor({ supplierId: filter.supplierId })}
        />
      }
    >
      {isSearchOpen && (
        <Toolbar>
          <SearchField
            autoFocus
            label={t('payments.search.placeholder')}
            value={query}
            onChangeText={setQuery}
          />
        </Toolbar>
      )}
      <PaymentList
        payments={results}
        header={isFiltered ? resultTotal : <BalanceCards />}
        emptyState={emptyState}
      />
    </TabScreen>
  );
}
