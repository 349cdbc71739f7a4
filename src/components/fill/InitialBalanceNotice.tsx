import { useTranslation } from 'react-i18next';

import { openSupplierEditor } from '@/components/navigation/links';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toLocalDate } from '@/domain/dates';
import type { Supplier } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';

export function InitialBalanceNotice({ supplier }: { supplier: Supplier }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormatter();
  const message = t('fill.range.notebookWarning', {
    name: supplier.name,
    date: formatDate(toLocalDate(new Date(supplier.createdAt))),
    balance: formatBalance(supplier.initialBalanceMinor),
  });

  return (
    <Notice tone="warning" icon="book-outline" message={message}>
      <Button
        variant="raised"
        label={t('fill.range.changeBalance')}
        onPress={() => openSupplierEditor(supplier.id)}
      />
    </Notice>
  );
}
