import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AutoSaving } from '@galet/contract/api';
import { useAutoSaving } from '../../hooks/savings/useAutoSaving';
import { CommandButton } from '../common/CommandButton';
import { Sheet } from '../common/Sheet';
import { AmountField } from '../form/AmountField';
import { TextField } from '../form/TextField';

interface Props {
  auto: AutoSaving | null;
  onClose(): void;
}

export function AutoSavingSheet({ auto, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, saving, stopping, save, stop } = useAutoSaving(
    auto,
    onClose,
  );
  return (
    <Sheet
      title={t('savings.auto.title')}
      onClose={onClose}
      footer={
        <>
          <CommandButton
            command={saving}
            label={t('savings.auto.submit')}
            onPress={save}
          />
          {auto && (
            <CommandButton
              command={stopping}
              label={t('savings.auto.stop')}
              variant="dangerQuiet"
              onPress={stop}
            />
          )}
        </>
      }
    >
      <AmountField
        control={control}
        name="amount"
        label={t('savings.auto.amount')}
        hint={t('savings.auto.amountHint')}
      />
      <TextField
        control={control}
        name="dayOfMonth"
        label={t('savings.auto.day')}
        hint={t('savings.auto.dayHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
    </Sheet>
  );
}
