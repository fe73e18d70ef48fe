import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentRequest } from '@galet/contract/api';
import { usePaymentRequestForm } from '../../hooks/documents/useDocuments';
import { centsOf } from '../../utils/validation';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { AmountField } from '../form/AmountField';
import { TextField } from '../form/TextField';

interface Props {
  request: PaymentRequest | undefined;
  onChange(request: PaymentRequest): void;
  onClose(): void;
}

export function PaymentRequestSheet({
  request,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = usePaymentRequestForm(request);
  const submit = handleSubmit(({ amount, label }) => {
    onChange({ amountCents: centsOf(amount), label: label.trim() });
    onClose();
  });
  return (
    <Sheet
      title={t('receive.ask')}
      onClose={onClose}
      footer={<Button label={t('receive.showCode')} onPress={submit} />}
    >
      <AmountField
        control={control}
        name="amount"
        label={t('transfer.amount')}
      />
      <TextField
        control={control}
        name="label"
        label={t('transfer.label')}
        placeholder={t('common.optional')}
        hint={t('receive.labelHint')}
      />
    </Sheet>
  );
}
