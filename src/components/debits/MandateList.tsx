import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mandate } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useMandates } from '../../hooks/debits/useDebits';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { RemoteView } from '../common/RemoteView';
import { RowSection } from '../common/Section';
import { Text } from '../common/Text';

function MandateRow({ mandate }: { mandate: Mandate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const { id, creditorName, blocked, capCents } = mandate;
  const allowed =
    capCents === null
      ? t('debits.allowed')
      : t('debits.cap.upTo', { amount: format.euros(capCents) });
  return (
    <ListRow
      leading={<Avatar name={creditorName} />}
      title={creditorName}
      onPress={() => navigation.navigate('Mandate', { id })}
    >
      <Text variant="small" color={blocked ? 'danger' : 'secondary'}>
        {blocked ? t('debits.blocked') : allowed}
      </Text>
    </ListRow>
  );
}

export function MandateList(): ReactNode {
  const { t } = useTranslation();
  const remote = useMandates();
  return (
    <RemoteView remote={remote} skeleton={{ rows: 2 }}>
      {({ items }) => (
        <RowSection title={t('debits.mandates')}>
          {items.map(mandate => (
            <MandateRow key={mandate.id} mandate={mandate} />
          ))}
        </RowSection>
      )}
    </RemoteView>
  );
}
