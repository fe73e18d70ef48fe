import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transfer } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { useHome } from '../../hooks/home/useHome';
import { useTransferForm } from '../../hooks/transfers/useTransferForm';
import { useTransferSending } from '../../hooks/transfers/useTransferSending';
import type { StackParams } from '../../navigation/types';
import { CommandButton } from '../common/CommandButton';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { AmountField } from '../form/AmountField';
import { TextField } from '../form/TextField';
import { PayeeField } from './PayeeField';
import { ScheduleFields } from './ScheduleFields';
import { TransferReview } from './TransferReview';

interface Props {
  wanted: StackParams['Transfer'];
  onSent(transfer: Transfer): void;
}

export function TransferComposer({ wanted, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const home = useHome().data;
  const form = useTransferForm(wanted);
  const { command, submit } = useTransferSending(form, onSent);
  const { control } = form;

  if (command.review) {
    return <TransferReview command={command} review={command.review} />;
  }
  return (
    <Screen
      title={t('shortcuts.Transfer')}
      footer={
        <>
          {command.unanswered && !command.offline && (
            <Text role="alert" variant="small" color="danger" align="center">
              {t('transfer.unanswered.unsigned')}
            </Text>
          )}
          <CommandButton
            command={command}
            label={t('common.continue')}
            onPress={submit}
          />
        </>
      }
    >
      <PayeeField control={control} onPicked={() => form.setFocus('amount')} />
      <AmountField
        control={control}
        name="amount"
        prominent
        label={t('transfer.amount')}
        hint={
          home &&
          t('transfer.available', {
            amount: mask(format.money(Math.max(home.availableCents, 0))),
          })
        }
      />
      <TextField
        control={control}
        name="label"
        label={t('transfer.label')}
        placeholder={t('common.optional')}
        hint={t('transfer.labelHint')}
      />
      {home && <ScheduleFields control={control} today={home.today} />}
    </Screen>
  );
}
