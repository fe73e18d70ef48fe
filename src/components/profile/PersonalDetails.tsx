import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useCountries } from '../../hooks/form/useCountries';
import { useHome } from '../../hooks/home/useHome';
import { Avatar } from '../common/Avatar';
import { DetailRows } from '../common/DetailRows';
import { Column } from '../common/Layout';
import { MenuEntry } from '../common/MenuEntry';
import { RowSection } from '../common/Section';
import { Text } from '../common/Text';

export function PersonalDetails({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const openedOn = useHome().data?.openedOn;
  const country = useCountries().data?.find(
    ({ value }) => value === user.nationality,
  );
  const name = `${user.firstName} ${user.lastName}`;
  return (
    <>
      <Column gap="sm" align="center">
        <Avatar name={name} large />
        <Text variant="figure" heading={2} align="center">
          {name}
        </Text>
      </Column>
      <DetailRows
        rows={[
          { label: t('identity.birthDate'), value: format.day(user.birthDate) },
          { label: t('identity.nationality'), value: country?.label },
          {
            label: t('profile.openedOn'),
            value: openedOn && format.day(openedOn),
          },
        ]}
      />
      <RowSection title={t('profile.contact')}>
        <MenuEntry
          to="ChangePhone"
          icon={Smartphone}
          caption={user.displayPhone}
        />
        <MenuEntry to="ChangeAddress" icon={MapPin} caption={user.address} />
      </RowSection>
    </>
  );
}
