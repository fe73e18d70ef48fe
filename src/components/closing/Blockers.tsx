import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { Blocker } from '@galet/contract/api';
import { useOpenLink } from '../../hooks/navigation/useOpenLink';
import { ListRow } from '../common/ListRow';
import { RowSection } from '../common/Section';

interface Props {
  title: string;
  blockers: Blocker[];
}

export function Blockers({ title, blockers }: Props): ReactNode {
  const openLink = useOpenLink();
  return (
    blockers.length > 0 && (
      <RowSection title={title}>
        {blockers.map(({ code, message, link }) => (
          <ListRow
            key={code}
            icon={CircleAlert}
            tone="warning"
            title={message}
            onPress={() => openLink(link)}
          />
        ))}
      </RowSection>
    )
  );
}
