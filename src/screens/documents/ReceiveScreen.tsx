import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIban } from '@galet/contract/format';
import { Button } from '../../components/common/Button';
import { DetailRows } from '../../components/common/DetailRows';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { BankDetailRows } from '../../components/documents/BankDetailRows';
import { PaymentCode } from '../../components/documents/PaymentCode';
import { useTextSharing } from '../../hooks/common/useTextSharing';
import { useOffline } from '../../hooks/data/useOffline';
import { useBankDetails } from '../../hooks/documents/useDocuments';
import { useHome } from '../../hooks/home/useHome';

export function ReceiveScreen(): ReactNode {
  const { t } = useTranslation();
  const share = useTextSharing();
  const remote = useBankDetails();
  const { data } = remote;
  const offline = useOffline();
  const iban = useHome().data?.iban;
  return (
    <Screen
      title={t('menu.Receive')}
      remote={remote}
      footer={
        data && (
          <Button
            label={t('receive.share')}
            icon={Share}
            onPress={() =>
              share(
                `${data.holder}\nIBAN ${formatIban(data.iban)}\nBIC ${data.bic}`,
              )
            }
          />
        )
      }
    >
      {offline && !data && iban && (
        <DetailRows
          rows={[{ label: t('receive.iban.name'), value: formatIban(iban) }]}
        />
      )}
      <RemoteView remote={remote} skeleton={{ blocks: [300], rows: 3 }}>
        {details => (
          <>
            <PaymentCode />
            <BankDetailRows details={details} />
          </>
        )}
      </RemoteView>
    </Screen>
  );
}
