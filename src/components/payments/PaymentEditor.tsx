import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MissedDaysNotice } from '@/components/fill/MissedDaysNotice';
import { DeletedElsewhereNotice } from '@/components/sync/DeletedElsewhereNotice';
import { Button } from '@/components/ui/Button';
import { FormNoteField } from '@/components/ui/FormNoteField';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import type { LocalDate } from '@/domain/dates';
import { applyPeriod, excludePayment, hasDuplicatePayment } from '@/domain/paymentEditing';
import type { PaymentData } from '@/domain/records';
import { getSupplierName } from '@/domain/suppliers';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useDeletePayment, useSavePayment } from '@/hooks/usePayments';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';
import { requestConfirmation } from '@/stores/confirmationStore';

import { PaymentAmountField } from './PaymentAmountField';
import { PaymentDetailFields } from './PaymentDetailFields';
import { PaymentMethodField } from './PaymentMethodField';
import { ShareReceiptButton } from './ShareReceiptButton';
import { usePaymentForm, type PaymentFormOutput } from './usePaymentForm';

export interface PaymentDraft {
  id: string;
  isNew: boolean;
  /** The saved payment, or the initial values of a new one. */
  payment: PaymentData;
  /** Selects the suggestion with this `throughDate`. */
  suggestionDate: LocalDate | null;
}

export function PaymentEditor({ id, isNew, ...draft }: PaymentDraft) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const household = useHousehold();
  const otherRecords = useMemo(() => excludePayment(household, id), [household, id]);
  const savePayment = useSavePayment();
  const deletePayment = useDeletePayment();
  const reportWrite = useWriteFeedback();
  const storedPayment = household.payments.find((payment) => payment.id === id);
  const basePayment = storedPayment ?? draft.payment;
  const form = usePaymentForm(basePayment, draft.suggestionDate);
  const selectedSupplierId = useWatch({ control: form.control, name: 'supplierId' });
  const { isDirty } = form.formState;
  const { closeWithoutPrompt } = useDiscardGuard(isDirty);
  const isWritten = [savePayment, deletePayment].some(
    (write) => write.isPending || write.isSuccess,
  );

  function confirmDuplicate({ amountMinor, date, supplierId }: PaymentData): Promise<boolean> {
    return requestConfirmation({
      title: t('payments.duplicate.title'),
      message: t('payments.duplicate.message', {
        amount: formatMoney(amountMinor),
        name: getSupplierName(household, supplierId),
        date: formatDate(date),
      }),
      confirmLabel: t('payments.duplicate.confirm'),
    });
  }

  async function submitPayment({ period, suggestionDate, ...fields }: PaymentFormOutput) {
    const payment = applyPeriod({ ...basePayment, ...fields }, period);
    if (hasDuplicatePayment(otherRecords, payment) && !(await confirmDuplicate(payment))) {
      return;
    }
    const message = t('payments.saved', { amount: formatMoney(payment.amountMinor) });
    if (await reportWrite(savePayment.mutateAsync({ id, payment }), message)) {
      closeWithoutPrompt();
    }
  }

  async function removePayment() {
    if (await reportWrite(deletePayment.mutateAsync(id), t('payments.deleted'))) {
      closeWithoutPrompt();
    }
  }

  return (
    <StackScreen
      dismissal="close"
      title={isNew ? t('payments.add') : t('payments.edit')}
      action={
        !isNew && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('payments.delete')}
            disabled={isWritten}
            onPress={removePayment}
          />
        )
      }
      footer={
        <Button
          label={t('payments.save')}
          disabled={isWritten}
          onPress={form.handleSubmit(submitPayment)}
        />
      }
    >
      <ScrollContent>
        {!isNew && !storedPayment && !isWritten && <DeletedElsewhereNotice />}
        <PaymentAmountField form={form} otherRecords={otherRecords} />
        {isNew && <MissedDaysNotice supplierId={selectedSupplierId} />}
        <PaymentMethodField form={form} />
        <PaymentDetailFields form={form} isNew={isNew} />
        <FormNoteField control={form.control} name="note" />
        {storedPayment && !isNew && !isDirty && <ShareReceiptButton payment={storedPayment} />}
      </ScrollContent>
    </StackScreen>
  );
}
