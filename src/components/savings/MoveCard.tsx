import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavingsAccount } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { useHome } from '../../hooks/home/useHome';
import { useSavingsMove } from '../../hooks/savings/useSavingsMove';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { CommandButton } from '../common/CommandButton';
import { Column, Row } from '../common/Layout';
import { Segmented } from '../common/Segmented';
import { AmountField } from '../form/AmountField';

const USUAL_CENTS = [20_00, 50_00, 100_00];

export function MoveCard({ account }: { account: SavingsAccount }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const home = useHome().data;
  const move = useSavingsMove();
  const { direction, cents } = move;
  const sourceCents =
    direction === 'in'
      ? home && Math.max(home.availableCents, 0)
      : account.balanceCents;
  return (
    <Card>
      <Segmented
        label={t('savings.move.label')}
        choices={[
          { value: 'in', label: t('savings.move.in.title') },
          { value: 'out', label: t('savings.move.out.title') },
        ]}
        value={direction}
        onChange={move.turn}
      />
      <Column gap="xs">
        <AmountField
          control={move.control}
          name="amount"
          label={t('savings.move.amount')}
          hint={
            sourceCents === undefined
              ? undefined
              : mask(
                  t(`savings.move.${direction}.source`, {
                    amount: format.money(sourceCents),
                  }),
                )
          }
          onSubmitEditing={move.submit}
        />
        <Row gap="xs" wrap>
          {USUAL_CENTS.map(usual => (
            <Chip
              key={usual}
              label={format.euros(usual)}
              selected={usual === cents}
              onPress={() => move.pick(usual)}
            />
          ))}
          {direction === 'out' && account.balanceCents > 0 && (
            <Chip
              label={t('savings.move.all')}
              selected={account.balanceCents === cents}
              onPress={() => move.pick(account.balanceCents)}
            />
          )}
        </Row>
      </Column>
      <CommandButton
        command={move.command}
        label={
          cents > 0
            ? t(`savings.move.${direction}.submit`, {
                amount: format.euros(cents),
              })
            : t(`savings.move.${direction}.title`)
        }
        onPress={move.submit}
      />
    </Card>
  );
}
