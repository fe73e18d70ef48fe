import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TERMS } from '@galet/contract/terms';
import type { TransferValues } from '../../hooks/transfers/useTransferForm';
import { shiftDay } from '../../utils/days';
import { DateField } from '../form/DateField';
import { SegmentedField } from '../form/SegmentedField';

interface Props {
  control: Control<TransferValues>;
  today: string;
}

const MODES = ['instant', 'scheduled', 'recurring'] as const;
const RECURRENCES = ['weekly', 'monthly'] as const;

export function ScheduleFields({ control, today }: Props): ReactNode {
  const { t } = useTranslation();
  const [mode, executeOn] = useWatch({ control, name: ['mode', 'executeOn'] });
  const tomorrow = shiftDay(today, 1);
  const repeats = mode === 'recurring';
  return (
    <>
      <SegmentedField
        control={control}
        name="mode"
        label={t('transfer.when')}
        hint={mode === 'instant' ? t('transfer.instantHint') : undefined}
        choices={MODES.map(value => ({
          value,
          label: t(`transfer.mode.${value}`),
        }))}
      />
      {mode !== 'instant' && (
        <DateField
          control={control}
          name="executeOn"
          label={t(repeats ? 'transfer.firstDay' : 'transfer.day')}
          hint={t('transfer.dayHint', { hour: TERMS.scheduledRunHour })}
          min={tomorrow}
          max={shiftDay(today, 1, 'years')}
        />
      )}
      {repeats && (
        <SegmentedField
          control={control}
          name="recurrence"
          label={t('transfer.repeats')}
          choices={RECURRENCES.map(value => ({
            value,
            label: t(`transfer.recurrence.${value}`),
          }))}
        />
      )}
      {repeats && (
        <DateField
          control={control}
          name="endDate"
          label={t('transfer.endDate')}
          placeholder={t('transfer.noEndDate')}
          min={executeOn || tomorrow}
          clearable
        />
      )}
    </>
  );
}
