import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BillResult } from '@/components/bill/BillResult';
import { SupplierSelectRow } from '@/components/suppliers/SupplierSelectRow';
import { Button } from '@/components/ui/Button';
import { DateRangeRow } from '@/components/ui/DateRangeRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextField } from '@/components/ui/TextField';
import { MAX_BALANCE_MINOR } from '@/domain/balance';
import { getMonthRange, isLocalDate } from '@/domain/dates';
import { getPresetRange } from '@/domain/rangePresets';
import { findDefaultSupplier } from '@/domain/suppliers';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useShareStatement } from '@/hooks/useShareStatement';
import { useToday } from '@/hooks/useToday';

export default function CheckBillScreen() {
  const { t } = useTranslation();
  const { currencySymbol } = useFormatter();
  const { createMoneySchema } = useFieldSchemas();
  const params = useLocalSearchParams<{ month?: string; supplierId?: string }>();
  const household = useHousehold();
  const today = useToday();
  const shareStatement = useShareStatement();
  const [supplierId, setSupplierId] = useState(params.supplierId);
  const [billText, setBillText] = useState('');
  const [range, setRange] = useState(() => {
    const monthRange = getMonthRange(params.month ?? '');
    const isPastMonth = isLocalDate(monthRange.to) && monthRange.to < today;
    return isPastMonth ? monthRange : getPresetRange('thisMonth', today);
  });

  const supplier = findDefaultSupplier(household, supplierId);
  if (!supplier) {
    return <Redirect href="/" />;
  }

  const billSchema = createMoneySchema({ maxMinor: MAX_BALANCE_MINOR, allowsZero: true });
  const bill = billSchema.safeParse(billText);

  return (
    <StackScreen
      dismissal="close"
      title={t('bill.title')}
      footer={
        <Button
          icon="share-outline"
          label={t('bill.share')}
          onPress={() => shareStatement(supplier.id, range)}
        />
      }
    >
      <ScrollContent>
        <RowGroup>
          {household.suppliers.length > 1 && (
            <SupplierSelectRow value={supplier.id} onChange={setSupplierId} />
          )}
          <DateRangeRow
            title={t('bill.period')}
            value={range}
            maxDate={today}
            onChange={setRange}
          />
        </RowGroup>
        <TextField
          label={t('bill.total')}
          prefix={currencySymbol}
          inputMode="decimal"
          returnKeyType="done"
          value={billText}
          onChangeText={setBillText}
          error={billText === '' ? undefined : bill.error?.issues[0]?.message}
        />
        <BillResult supplier={supplier} range={range} billMinor={bill.data} />
      </ScrollContent>
    </StackScreen>
  );
}
