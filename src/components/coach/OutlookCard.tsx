import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outlook } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { headlineOf } from '../../utils/coach';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Money } from '../common/Money';
import { Text } from '../common/Text';
import { FigureTiles } from './FigureTiles';

export function OutlookCard({ outlook }: { outlook: Outlook }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { payday, leftToSpendCents, monthEndBalanceCents } = outlook;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong" color="secondary">
          {t(`forecast.${headlineOf(outlook)}`)}
        </Text>
        <Money
          cents={Math.abs(leftToSpendCents)}
          variant="balance"
          color={leftToSpendCents < 0 ? 'danger' : 'text'}
        />
        <Text variant="small" color="secondary">
          {payday
            ? t('forecast.payday', { day: format.day(payday, 'weekday') })
            : t('forecast.noPayday')}
        </Text>
      </Column>
      <FigureTiles
        figures={[
          {
            label: t('forecast.perDay'),
            cents: outlook.perDayCents,
            icon: Sun,
            tone: 'primary',
          },
          {
            label: t('forecast.monthEnd'),
            cents: monthEndBalanceCents,
            icon: CalendarCheck,
            tone: monthEndBalanceCents < 0 ? 'danger' : 'teal',
          },
        ]}
      />
    </Card>
  );
}
