import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/components/ui/FormMoneyField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tile } from '@/components/ui/Tile';
import { noDeliveryTile } from '@/constants/icons';
import { useFormatter } from '@/hooks/useFormatter';

import type { EntryForm } from './useEntryForm';

interface EntryOptionFieldsProps {
  form: EntryForm;
  usualRateMinor: number;
}

export function EntryOptionFields({ form, usualRateMinor }: EntryOptionFieldsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyInput } = useFormatter();
  const { control, setFocus } = form;
  const { field: noDeliveryField } = useController({ control, name: 'isNoDelivery' });
  const { field: overrideField, fieldState: overrideState } = useController({
    control,
    name: 'isRateOverridden',
  });
  const isDelivered = !noDeliveryField.value;
  const isNewOverride = overrideField.value && overrideState.isDirty;

  // On iOS, autoFocus would not select the prefilled rate.
  useEffect(() => {
    if (isNewOverride) {
      setFocus('overrideRateMinor');
    }
  }, [isNewOverride, setFocus]);

  /** A new override starts from the usual rate of the supplier and date that the form holds. */
  function toggleOverride(isOn: boolean) {
    const isRateEdited = overrideState.isDirty || form.getFieldState('overrideRateMinor').isDirty;
    if (isOn && !isRateEdited) {
      form.setValue('overrideRateMinor', formatMoneyInput(usualRateMinor));
    }
    overrideField.onChange(isOn);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          leading={<Tile {...noDeliveryTile} />}
          title={t('common.noDelivery')}
          isOn={noDeliveryField.value}
          onChange={noDeliveryField.onChange}
        />
        {isDelivered && (
          <SwitchRow
            leading={<Tile icon="pricetag-outline" />}
            title={t('entries.differentRate')}
            subtitle={t('entries.usualRate', { rate: formatMoney(usualRateMinor) })}
            isOn={overrideField.value}
            onChange={toggleOverride}
          />
        )}
      </RowGroup>
      {isDelivered && overrideField.value && (
        <FormMoneyField
          control={control}
          name="overrideRateMinor"
          selectTextOnFocus
          label={t('suppliers.rate')}
        />
      )}
    </>
  );
}
