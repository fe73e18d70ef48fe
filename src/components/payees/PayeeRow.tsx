import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payee } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { shortIban, shownName } from '../../utils/payees';
import { Avatar } from '../common/Avatar';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { Text } from '../common/Text';

interface Props extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  payee: Payee;
}

export function PayeeRow({ payee, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = shownName(payee);
  return (
    <ListRow
      {...row}
      leading={<Avatar name={name} />}
      title={name}
      caption={shortIban(payee.iban)}
    >
      {payee.cap && (
        <Text variant="caption" color="warning">
          {t('payees.capLeft', { amount: format.euros(payee.cap.leftCents) })}
        </Text>
      )}
    </ListRow>
  );
}
