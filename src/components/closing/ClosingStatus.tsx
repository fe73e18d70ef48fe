import CircleCheck from 'lucide-react-native/icons/circle-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Closing } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { Card, RowGroup } from '../common/Card';
import { DetailRows } from '../common/DetailRows';
import { HeroCard } from '../common/HeroCard';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Layout';
import { MenuEntry } from '../common/MenuEntry';
import { Text } from '../common/Text';
import { TickList } from '../common/TickList';

export function ClosingStatus({ closing }: { closing: Closing }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (closing.closedOn) {
    return (
      <>
        <HeroCard
          icon={CircleCheck}
          tone="success"
          title={t('closing.closed.title')}
          message={t('closing.closed.message', {
            day: format.day(closing.closedOn),
          })}
        />
        <RowGroup>
          <MenuEntry to="Statements" icon={FileText} tone="sky" />
          <MenuEntry to="Deletion" icon={Trash} tone="danger" />
        </RowGroup>
      </>
    );
  }
  if (closing.status === 'closing') {
    return (
      <>
        <HeroCard
          icon={Hourglass}
          tone="warning"
          title={t('closing.waiting.title')}
          message={t('closing.waiting.message')}
        />
        <DetailRows
          rows={[
            {
              label: t('closing.payout'),
              value: format.money(closing.payoutCents),
            },
            { label: t('closing.payee'), value: closing.payeeName },
          ]}
        />
      </>
    );
  }
  return (
    <Card>
      <Row>
        <IconTile icon={DoorOpen} tone="neutral" />
        <Text variant="heading" heading={2} fill>
          {t('closing.effectsTitle')}
        </Text>
      </Row>
      <TickList
        lines={Object.values(t('closing.effects', { returnObjects: true }))}
        color="text"
        tickColor="outline"
      />
    </Card>
  );
}
