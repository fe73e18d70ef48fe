import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMIT_KINDS } from '@galet/contract/plans';
import { usePaymentCheck } from '../../hooks/cards/usePaymentCheck';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { RemoteView } from '../common/RemoteView';
import { SegmentedField } from '../form/SegmentedField';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { PaymentVerdict } from './PaymentVerdict';

const CHANNELS = ['chip', 'contactless', 'online'] as const;

export function PaymentQuestionForm({ cardId }: { cardId: string }): ReactNode {
  const { t } = useTranslation();
  const { control, question, currencies, answer } = usePaymentCheck(cardId);
  return (
    <>
      <Card>
        <Row align="flex-start" gap="sm" wrap>
          <View style={styles.amount}>
            <TextField
              control={control}
              name="amount"
              label={t('paymentCheck.amount')}
              inputMode="decimal"
              placeholder="0"
              autoComplete="off"
            />
          </View>
          <View style={styles.currency}>
            <SelectField
              control={control}
              name="currency"
              label={t('paymentCheck.currency')}
              choices={currencies}
            />
          </View>
        </Row>
        <SegmentedField
          control={control}
          name="kind"
          label={t('paymentCheck.kind.label')}
          choices={LIMIT_KINDS.map(value => ({
            value,
            label: t(`paymentCheck.kind.${value}`),
          }))}
        />
        {question.kind === 'payment' && (
          <SegmentedField
            control={control}
            name="channel"
            label={t('paymentCheck.channel.label')}
            choices={CHANNELS.map(value => ({
              value,
              label: t(`paymentCheck.channel.${value}`),
            }))}
          />
        )}
      </Card>
      {answer ? (
        <RemoteView remote={answer} skeleton={{ blocks: [68, 96], rows: 0 }}>
          {check => <PaymentVerdict check={check} question={question} />}
        </RemoteView>
      ) : (
        <Notice message={t('paymentCheck.invitation')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 4, flexBasis: 130 },
  currency: { flexGrow: 1, flexBasis: 112 },
});
