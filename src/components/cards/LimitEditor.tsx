import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card as BankCard } from '@galet/contract/api';
import type { LimitKind } from '@galet/contract/plans';
import { useLimitForm } from '../../hooks/cards/useLimitForm';
import { windowDays } from '../../utils/plans';
import { Card } from '../common/Card';
import { CommandButton } from '../common/CommandButton';
import { Column } from '../common/Layout';
import { Section } from '../common/Section';
import { AmountField } from '../form/AmountField';
import { LimitRoom } from './LimitRoom';
import { LimitSlider } from './LimitSlider';

interface Props {
  card: BankCard;
  kind: LimitKind;
}

export function LimitEditor({ card, kind }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useLimitForm(card, kind);
  const { command } = form;
  const label = t(`limits.${kind}.label`);
  const locked = command.offline || command.busy;
  return (
    <Section title={t(`limits.${kind}.title`, { days: windowDays(kind) })}>
      <Card gap="lg">
        <LimitRoom card={card} kind={kind} />
        <Column gap="xs">
          <AmountField
            control={form.control}
            name="amount"
            label={label}
            readOnly={locked}
            onSubmitEditing={form.save}
          />
          <LimitSlider
            label={label}
            plan={card.tier}
            cents={form.cents}
            maxCents={card.usage[kind].ceilingCents}
            disabled={locked}
            onChange={form.slideTo}
          />
        </Column>
        {form.changed && (
          <CommandButton
            command={command}
            label={t('limits.save')}
            onPress={form.save}
          />
        )}
      </Card>
    </Section>
  );
}
