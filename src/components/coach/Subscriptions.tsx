import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Forecast } from '@galet/contract/api';
import { sumOf } from '@galet/contract/money';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { CATEGORY_LOOKS } from '../../theme/categories';
import { ListRow } from '../common/ListRow';
import { Money } from '../common/Money';
import { RowSection } from '../common/Section';
import { Text } from '../common/Text';

export function Subscriptions({
  subscriptions,
}: Pick<Forecast, 'subscriptions'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  return (
    <RowSection title={t('forecast.subscriptions')}>
      {subscriptions.map(
        (
          {
            name,
            category,
            cadence,
            amountCents,
            yearlyCents,
            previousAmountCents,
            nextOn,
          },
          index,
        ) => (
          <ListRow
            key={index}
            {...CATEGORY_LOOKS[category]}
            title={name}
            aside={
              <Text variant="button" tabular>
                {mask(
                  t('forecast.perYear', {
                    amount: format.money(yearlyCents),
                  }),
                )}
              </Text>
            }
            caption={mask(
              t(`forecast.cadence.${cadence}`, {
                amount: format.euros(amountCents),
                day: format.day(nextOn, 'short'),
              }),
            )}
          >
            {previousAmountCents !== null && (
              <Text variant="label" color="warning">
                {mask(
                  t('forecast.priceRise', {
                    amount: format.euros(previousAmountCents),
                  }),
                )}
              </Text>
            )}
          </ListRow>
        ),
      )}
      <ListRow
        title={t('forecast.yearlyTotal')}
        aside={<Money cents={sumOf(subscriptions, each => each.yearlyCents)} />}
      />
    </RowSection>
  );
}
