import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransferInDoubt } from '../../hooks/transfers/useTransferInDoubt';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TransferHero } from './TransferHero';

/** Over any screen, says what became of a transfer whose answer never reached the phone. */
export function VerdictSheet(): ReactNode {
  const { t } = useTranslation();
  const { verdict, acknowledge } = useTransferInDoubt();
  return (
    verdict && (
      <Sheet
        title={t('transfer.verdict.title')}
        onClose={acknowledge}
        footer={
          <Button
            label={t('transfer.verdict.understood')}
            onPress={acknowledge}
          />
        }
      >
        {verdict.transfer ? (
          <>
            <Text color="secondary">
              {verdict.transfer.failureMessage ??
                t('transfer.verdict.received')}
            </Text>
            <TransferHero transfer={verdict.transfer} />
          </>
        ) : (
          <HeroCard
            icon={Ban}
            tone="neutral"
            title={t('transfer.verdict.notSent')}
            message={t('transfer.verdict.notSentMessage')}
          />
        )}
      </Sheet>
    )
  );
}
