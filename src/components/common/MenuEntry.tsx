import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import type { Namespaces } from '../../i18n';
import type { Tone } from '../../theme/tokens';
import { ListRow } from './ListRow';

interface Props {
  to: keyof Namespaces['translation']['menu'];
  icon: LucideIcon;
  tone?: Tone;
  caption?: string;
}

/** A row that opens a screen, named after it. */
export function MenuEntry({ to, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      {...row}
      title={t(`menu.${to}`)}
      onPress={() => navigation.navigate(to)}
    />
  );
}
