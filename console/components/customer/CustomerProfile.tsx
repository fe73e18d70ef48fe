import type { ReactNode } from 'react';
import type { CustomerFile } from '@galet/contract/api';
import { formatIban } from '@galet/contract/format';
import { PLAN_NAMES } from '@galet/contract/plans';
import { DetailRows } from '../../../src/components/common/DetailRows';
import { Money } from '../../../src/components/common/Money';
import { Notice } from '../../../src/components/common/Notice';
import { Section } from '../../../src/components/common/Section';
import { useFormat } from '../../../src/hooks/common/useFormat';
import { parisDayOf } from '../../../src/utils/chat';
import { useWords } from '../../hooks/useWords';

export function CustomerProfile({ profile, account }: CustomerFile): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { status, availableCents, balanceCents, savingsCents } = account;
  const money = [
    { label: t('person.plan'), value: PLAN_NAMES[account.planCode] },
    {
      label: t('translation:home.available'),
      value: <Money cents={availableCents} />,
    },
    {
      label: t('translation:home.booked'),
      value: balanceCents !== availableCents && <Money cents={balanceCents} />,
    },
    {
      label: t('translation:menu.Savings'),
      value: savingsCents !== null && <Money cents={savingsCents} />,
    },
    { label: 'IBAN', value: formatIban(account.iban) },
  ];
  const person = [
    {
      label: t('translation:identity.birthDate'),
      value: format.day(profile.birthDate),
    },
    { label: t('translation:identity.phone'), value: profile.displayPhone },
    { label: t('person.address'), value: profile.address },
    {
      label: t('customer.since'),
      value: format.day(parisDayOf(profile.createdAt)),
    },
  ];
  return (
    <>
      <Section title={t('customer.account')}>
        {status !== 'open' && (
          <Notice tone="warning" message={t(`customer.status.${status}`)} />
        )}
        <DetailRows rows={money} />
      </Section>
      <Section title={t('customer.identity')}>
        <DetailRows rows={person} />
      </Section>
    </>
  );
}
