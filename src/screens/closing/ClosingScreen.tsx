import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Closing } from '@galet/contract/api';
import { Blockers } from '../../components/closing/Blockers';
import { ClosingStatus } from '../../components/closing/ClosingStatus';
import { PayoutChoice } from '../../components/closing/PayoutChoice';
import { CommandButton } from '../../components/common/CommandButton';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import {
  useClosing,
  useClosingRequest,
  useClosingWithdrawal,
} from '../../hooks/closing/useClosing';

/** Money that is only held may come back, so it needs somewhere to go too. */
function needsPayee({ status, payoutCents, blockers }: Closing): boolean {
  const codes = blockers.map(({ code }) => code);
  return status === 'open'
    ? payoutCents > 0 || codes.includes('card_hold')
    : codes.includes('payee_needed');
}

export function ClosingScreen(): ReactNode {
  const { t } = useTranslation();
  const remote = useClosing();
  const request = useClosingRequest();
  const withdrawal = useClosingWithdrawal();
  const [payeeId, setPayeeId] = useState<string>();
  const status = remote.data?.status;
  const choosing = remote.data && needsPayee(remote.data);
  const canRequest = status === 'open' || choosing;
  return (
    <Screen
      title={t('menu.Closing')}
      remote={remote}
      footer={
        (canRequest || status === 'closing') && (
          <>
            {canRequest && (
              <CommandButton
                command={request}
                label={t(
                  status === 'open' ? 'menu.Closing' : 'closing.sendRest',
                )}
                variant={status === 'open' ? 'danger' : 'primary'}
                onPress={() => request.run({ body: { payeeId } })}
              />
            )}
            {status === 'closing' && (
              <CommandButton
                command={withdrawal}
                label={t('closing.withdraw')}
                variant="secondary"
                onPress={() => withdrawal.run({})}
              />
            )}
          </>
        )
      }
    >
      <RemoteView remote={remote} skeleton={{ blocks: [200], rows: 2 }}>
        {closing => (
          <>
            <ClosingStatus closing={closing} />
            <Blockers
              title={t('closing.waitsFor')}
              blockers={closing.blockers.filter(
                ({ link }) => link.to !== 'closing',
              )}
            />
            {choosing && (
              <PayoutChoice
                cents={closing.payoutCents}
                payeeId={payeeId}
                onChange={setPayeeId}
              />
            )}
          </>
        )}
      </RemoteView>
    </Screen>
  );
}
