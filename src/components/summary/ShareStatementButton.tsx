import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SupplierTile } from '@/components/suppliers/SupplierTile';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { DateRange } from '@/domain/dates';
import { getSupplierName } from '@/domain/suppliers';
import { useHousehold } from '@/hooks/useHousehold';
import { useIsCompactLayout } from '@/hooks/useLayout';
import { useShareStatement } from '@/hooks/useShareStatement';
import { useSupplierOptions } from '@/hooks/useSupplierOptions';

interface ShareStatementButtonProps {
  range: DateRange;
  supplierId: string | undefined;
}

/** A statement is always of one supplier, so that none is sent another's rates. */
export function ShareStatementButton({ range, supplierId }: ShareStatementButtonProps) {
  const { t } = useTranslation();
  const household = useHousehold();
  const supplierOptions = useSupplierOptions();
  const shareStatement = useShareStatement();
  const isCompact = useIsCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const knownSupplierId = supplierOptions.length === 1 ? supplierOptions[0]?.value : supplierId;

  function shareWithSupplier(id: string) {
    setIsSheetOpen(false);
    void shareStatement(id, range);
  }

  const buttonProps = {
    icon: 'share-outline',
    label: t('statement.share'),
    onPress: () => (knownSupplierId ? shareWithSupplier(knownSupplierId) : setIsSheetOpen(true)),
  } as const;

  return (
    <>
      {isCompact ? (
        <IconButton color="primary" {...buttonProps} />
      ) : (
        <Button variant="tinted" shape="pill" {...buttonProps} />
      )}
      {isSheetOpen && (
        <Sheet
          title={t('statement.chooseTitle')}
          subtitle={t('statement.chooseMessage')}
          onClose={() => setIsSheetOpen(false)}
        >
          <RowGroup>
            {supplierOptions.map(({ value, label }) => (
              <NavigationRow
                key={value}
                leading={<SupplierTile name={getSupplierName(household, value)} />}
                title={label}
                onPress={() => shareWithSupplier(value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
