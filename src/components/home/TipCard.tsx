import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tip } from '@galet/contract/api';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { useOpenLink } from '../../hooks/navigation/useOpenLink';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function TipCard({ tip }: { tip: Tip }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { mask } = useHiddenAmounts();
  return (
    <RowGroup>
      <ListRow
        icon={Lightbulb}
        tone="warning"
        title={t('home.tip')}
        caption={mask(tip.message)}
        onPress={() => openLink(tip.link)}
      />
    </RowGroup>
  );
}
