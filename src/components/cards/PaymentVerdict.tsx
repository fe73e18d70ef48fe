import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentCheck, PaymentQuestion } from '@galet/contract/api';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useFormat } from '../../hooks/common/useFormat';
import { DetailRows } from '../common/DetailRows';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { FailureNotice } from '../transactions/FailureNotice';

interface Props {
  check: PaymentCheck;
  question: PaymentQuestion;
}

export function PaymentVerdict({ check, question }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { obstacle, fxRate } = check;
  const { amount, currency } = question;
  const verdict = t(check.approved ? 'paymentCheck.yes' : 'paymentCheck.no');

  useAnnouncement(verdict);

  return (
    <>
      {obstacle ? (
        <FailureNotice failure={{ ...obstacle, title: verdict }} />
      ) : (
        <Notice
          tone="success"
          title={verdict}
          message={t('paymentCheck.yesMessage')}
        />
      )}
      {obstacle?.clearsAt && (
        <Notice
          icon={Clock}
          message={t('paymentCheck.clearsAt', {
            instant: format.instant(obstacle.clearsAt),
          })}
        />
      )}
      <DetailRows
        rows={[
          {
            label: t('paymentCheck.converted', {
              amount: format.money(amount, currency),
            }),
            value: fxRate !== null && format.money(check.euroCents),
          },
          {
            label: t('paymentCheck.rate'),
            value: fxRate !== null && format.rate(fxRate, currency),
          },
          { label: t('paymentCheck.fee'), value: format.money(check.feeCents) },
          {
            label: t('paymentCheck.total'),
            value: (
              <Text variant="section" tabular>
                {format.money(check.totalCents)}
              </Text>
            ),
          },
        ]}
      />
    </>
  );
}
