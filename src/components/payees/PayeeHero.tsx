import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payee } from '@galet/contract/api';
import { formatIban } from '@galet/contract/format';
import { shownName } from '../../utils/payees';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { NAME_CHECK_LOOKS } from './nameCheckLooks';

export function PayeeHero({ payee }: { payee: Payee }): ReactNode {
  const { t } = useTranslation();
  const { name, nickname, iban, nameCheck } = payee;
  return (
    <Card align="center">
      <Avatar name={shownName(payee)} large />
      <Text variant="section" heading={2} align="center">
        {shownName(payee)}
      </Text>
      <Text color="secondary" align="center" selectable>
        {nickname ? `${name}\n${formatIban(iban)}` : formatIban(iban)}
      </Text>
      <Pill
        label={t(`payees.check.${nameCheck}`)}
        tone={NAME_CHECK_LOOKS[nameCheck].tone}
      />
    </Card>
  );
}
