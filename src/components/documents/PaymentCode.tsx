import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentRequest } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useOffline } from '../../hooks/data/useOffline';
import { useBankDetails } from '../../hooks/documents/useDocuments';
import { sizes } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Column, Row } from '../common/Layout';
import { QrImage } from '../common/QrImage';
import { RemoteView } from '../common/RemoteView';
import { Text } from '../common/Text';
import { PaymentRequestSheet } from './PaymentRequestSheet';

/** The QR code that fills in a transfer in the payer's own banking app. */
export function PaymentCode(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();
  const [request, setRequest] = useState<PaymentRequest>();
  const [editing, setEditing] = useState(false);
  const remote = useBankDetails(request);
  return (
    <Card gap="sm">
      <RemoteView
        remote={remote}
        skeleton={{ blocks: [sizes.qrCode], rows: 0 }}
      >
        {({ qr }) => <QrImage code={qr} label={t('receive.code')} />}
      </RemoteView>
      <Column gap="none">
        {request?.amountCents ? (
          <Text variant="figure" align="center" tabular>
            {format.money(request.amountCents)}
          </Text>
        ) : null}
        <Text color="secondary" align="center">
          {request?.label || t('receive.scan')}
        </Text>
      </Column>
      <Row gap="sm" justify="center" wrap>
        <Chip
          label={t(request ? 'receive.changeAmount' : 'receive.ask')}
          disabled={offline}
          onPress={() => setEditing(true)}
        />
        {request && (
          <Chip
            label={t('common.clear')}
            onPress={() => setRequest(undefined)}
          />
        )}
      </Row>
      {editing && (
        <PaymentRequestSheet
          request={request}
          onChange={setRequest}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
