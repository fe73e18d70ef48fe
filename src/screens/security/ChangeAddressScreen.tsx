import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@galet/contract/api';
import { CommandButton } from '../../components/common/CommandButton';
import { DetailRows } from '../../components/common/DetailRows';
import { RemoteStandIn } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { ResidenceFields } from '../../components/form/ResidenceFields';
import { useCountries } from '../../hooks/form/useCountries';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useProfile } from '../../hooks/profile/useProfile';
import { useAddressChange } from '../../hooks/security/useContactDetails';
import type { Choice } from '../../utils/choices';

function AddressForm({
  user,
  countries,
}: {
  user: User;
  countries: Choice[];
}): ReactNode {
  const { t } = useTranslation();
  const { form, command, submit } = useAddressChange(
    user.residence.country,
    useAppNavigation().goBack,
  );
  return (
    <Screen
      title={t('menu.ChangeAddress')}
      footer={
        <CommandButton
          command={command}
          label={t('common.save')}
          onPress={submit}
        />
      }
    >
      <DetailRows
        rows={[{ label: t('contact.currentAddress'), value: user.address }]}
      />
      <Text variant="heading" heading={2}>
        {t('contact.newAddress')}
      </Text>
      <ResidenceFields control={form.control} countries={countries} />
    </Screen>
  );
}

export function ChangeAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const countries = useCountries();
  return profile.data && countries.data ? (
    <AddressForm user={profile.data} countries={countries.data} />
  ) : (
    <Screen title={t('menu.ChangeAddress')}>
      <RemoteStandIn
        remote={profile.data ? countries : profile}
        skeleton={{ blocks: [68, 68, 68, 68], rows: 0 }}
      />
    </Screen>
  );
}
