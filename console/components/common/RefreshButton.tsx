import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { IconButton } from '../../../src/components/common/IconButton';
import type { Remote } from '../../../src/hooks/data/useRemote';
import { useWords } from '../../hooks/useWords';

export function RefreshButton(props: { remote: Remote<unknown> }): ReactNode {
  const t = useWords();
  return (
    <IconButton
      icon={RefreshCw}
      label={t('translation:common.refresh')}
      onPress={props.remote.refresh}
    />
  );
}
