import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  openEntryEditor,
  openPaymentEditor,
  openSupplierEditor,
} from '@/components/navigation/links';
import { SupplierTile } from '@/components/suppliers/SupplierTile';
import { Tile } from '@/components/ui/Tile';
import { paymentMethodTiles, sessionTiles } from '@/constants/icons';
import type { EntryData, PaymentData, RateChangeData, SupplierData } from '@/domain/records';
import { getSupplierName } from '@/domain/suppliers';
import { useEntryLabels } from '@/hooks/useEntryLabels';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import type { UnsyncedRecord } from '@/hooks/useSync';

interface RecordDescription {
  tile: ReactNode;
  title: string;
  subtitle?: string;
  value?: string;
  openEditor?: () => void;
}

export function useRecordDescription(record: UnsyncedRecord): RecordDescription {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDate } = useFormatter();
  const { describeQuantity } = useEntryLabels();
  const household = useHousehold();

  function describeEntry(entry: EntryData): RecordDescription {
    const session = t(`common.sessions.${entry.session}`);
    return {
      tile: <Tile {...sessionTiles[entry.session]} />,
      title: getSupplierName(household, entry.supplierId),
      subtitle: `${formatRelativeDate(entry.date)} · ${session}`,
      value: describeQuantity(entry),
      openEditor: () => openEntryEditor(entry),
    };
  }

  function describePayment(payment: PaymentData): RecordDescription {
    return {
      tile: <Tile {...paymentMethodTiles[payment.method]} />,
      title: getSupplierName(household, payment.supplierId),
      subtitle: `${formatRelativeDate(payment.date)} · ${t('payments.payment')}`,
      value: formatMoney(payment.amountMinor),
      openEditor: () => openPaymentEditor({ id: record.id }),
    };
  }

  function describeRateChange(change: RateChangeData): RecordDescription {
    return {
      tile: <Tile icon="pricetag-outline" />,
      title: getSupplierName(household, change.supplierId),
      subtitle: t('rates.changed'),
      value: t('common.shortRate', { rate: formatMoney(change.ratePerLitreMinor) }),
      openEditor: () => openSupplierEditor(change.supplierId),
    };
  }

  function describeSupplier({ name }: SupplierData): RecordDescription {
    return {
      tile: <SupplierTile name={name} />,
      title: name,
      subtitle: t('common.supplier'),
      openEditor: () => openSupplierEditor(record.id),
    };
  }

  function describeContents(): RecordDescription | null {
    switch (record.type) {
      case 'entry':
        return describeData(record, describeEntry);
      case 'payment':
        return describeData(record, describePayment);
      case 'rateChange':
        return describeData(record, describeRateChange);
      case 'supplier':
        return describeData(record, describeSupplier);
      case 'settings':
        return {
          tile: <Tile icon="settings-outline" />,
          title: t('settings.title'),
          openEditor: () => router.dismissTo('/settings'),
        };
    }
  }

  const contents = describeContents();
  if (contents && record.data) {
    return contents;
  }
  return {
    tile: <Tile icon="trash-outline" tone="neutral" />,
    title: contents?.title ?? t('sync.unknownRecord'),
    subtitle: contents?.subtitle,
    value: t('sync.deleted'),
  };
}

function describeData<Data>(
  record: { data: Data | null; deletedData: Data | null },
  buildDescription: (data: Data) => RecordDescription,
): RecordDescription | null {
  const data = record.data ?? record.deletedData;
  return data ? buildDescription(data) : null;
}
