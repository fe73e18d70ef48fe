import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRows } from '../../components/common/DetailRows';
import { Column } from '../../components/common/Layout';
import { RemoteStandIn } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { CreditorControls } from '../../components/debits/CreditorControls';
import { DebitList } from '../../components/debits/DebitList';
import { useFormat } from '../../hooks/common/useFormat';
import { useDebits, useMandates } from '../../hooks/debits/useDebits';
import type { ScreenProps } from '../../navigation/types';

export function MandateScreen({ route }: ScreenProps<'Mandate'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const mandates = useMandates();
  const pages = useDebits(route.params.id);
  const mandate = mandates.data?.items.find(({ id }) => id === route.params.id);

  if (!mandate) {
    return (
      <Screen title={t('debits.mandates')}>
        <RemoteStandIn remote={mandates} />
      </Screen>
    );
  }
  return (
    <Screen title={mandate.creditorName} remote={mandates} scroll={false}>
      <DebitList
        pages={pages}
        header={
          <Column gap="lg">
            <CreditorControls mandate={mandate} />
            <DetailRows
              rows={[
                {
                  label: t('debits.since'),
                  value: format.day(mandate.firstSeenOn),
                },
                { label: t('debits.reference'), value: mandate.reference },
                { label: t('debits.creditorId'), value: mandate.creditorId },
              ]}
            />
          </Column>
        }
      />
    </Screen>
  );
}
