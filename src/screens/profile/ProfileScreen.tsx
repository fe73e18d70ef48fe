import Bell from 'lucide-react-native/icons/bell';
import CircleX from 'lucide-react-native/icons/circle-x';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { MenuEntry } from '../../components/common/MenuEntry';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { RowSection } from '../../components/common/Section';
import { LanguageRow } from '../../components/profile/LanguageRow';
import { PersonalDetails } from '../../components/profile/PersonalDetails';
import { useAccountClosed } from '../../hooks/home/useHome';
import { useDataExport, useProfile } from '../../hooks/profile/useProfile';
import { useSession } from '../../hooks/session/useSession';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const remote = useProfile();
  const dataExport = useDataExport();
  const session = useSession();
  const closed = useAccountClosed();
  return (
    <Screen title={t('profile.title')} remote={remote}>
      <RemoteView remote={remote} skeleton={{ blocks: [108, 146], rows: 2 }}>
        {user => <PersonalDetails user={user} />}
      </RemoteView>
      <RowSection title={t('profile.settings')}>
        <MenuEntry to="Notifications" icon={Bell} tone="orange" />
        <LanguageRow />
        <MenuEntry to="Security" icon={ShieldCheck} tone="success" />
      </RowSection>
      <RowSection title={t('profile.data')}>
        <ListRow
          icon={Download}
          tone="sky"
          title={t('profile.download')}
          busy={dataExport.busy}
          disabled={dataExport.offline}
          onPress={() => dataExport.run({})}
        />
        {!closed && <MenuEntry to="Closing" icon={CircleX} tone="neutral" />}
        <MenuEntry to="Deletion" icon={Trash} tone="danger" />
      </RowSection>
      <Button
        label={t('profile.signOut')}
        icon={LogOut}
        variant="secondary"
        onPress={session.end}
      />
    </Screen>
  );
}
