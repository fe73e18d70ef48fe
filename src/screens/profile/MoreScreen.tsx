import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Gem from 'lucide-react-native/icons/gem';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { RowGroup } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { MenuEntry } from '../../components/common/MenuEntry';
import { RowSection } from '../../components/common/Section';
import { TabScreen } from '../../components/common/TabScreen';
import { useHome } from '../../hooks/home/useHome';
import { useProfile } from '../../hooks/profile/useProfile';
import type { ScreenProps } from '../../navigation/types';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactNode {
  const { t } = useTranslation();
  const home = useHome().data;
  const user = useProfile().data;
  const name = [(user ?? home)?.firstName, user?.lastName].join(' ');
  const isOpen = home?.status !== 'closed';
  return (
    <TabScreen title={t('tabs.More')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} large />}
          title={name}
          caption={t('more.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      {isOpen && (
        <RowSection title={t('more.payments')}>
          <MenuEntry to="Payees" icon={Users} />
          <MenuEntry to="Upcoming" icon={CalendarClock} tone="orange" />
          <MenuEntry to="Debits" icon={Repeat} tone="violet" />
          <MenuEntry to="Receive" icon={ArrowDownLeft} tone="success" />
        </RowSection>
      )}
      <RowSection title={t('more.account')}>
        {isOpen && <MenuEntry to="Savings" icon={PiggyBank} tone="teal" />}
        {isOpen && <MenuEntry to="Plan" icon={Gem} tone="indigo" />}
        <MenuEntry to="Statements" icon={FileText} tone="sky" />
        <MenuEntry to="Security" icon={ShieldCheck} tone="success" />
      </RowSection>
      <RowSection title={t('more.help')}>
        <MenuEntry to="Assistant" icon={Sparkles} tone="violet" />
        <MenuEntry to="Support" icon={LifeBuoy} tone="warning" />
      </RowSection>
    </TabScreen>
  );
}
