import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { MenuEntry } from '../../components/common/MenuEntry';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { RowSection } from '../../components/common/Section';
import { AccessRow } from '../../components/security/AccessRow';
import { Holds } from '../../components/security/Holds';
import { SafetyCodeRow } from '../../components/security/SafetyCodeRow';
import { useExtraPasskey, useSecurity } from '../../hooks/security/useSecurity';

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const remote = useSecurity();
  const extra = useExtraPasskey();
  return (
    <Screen title={t('menu.Security')} remote={remote}>
      <RemoteView remote={remote} skeleton={{ rows: 6 }}>
        {security => (
          <>
            <Holds security={security} />
            <RowSection title={t('security.ifLost')}>
              <SafetyCodeRow kind="recoveryCode" security={security} />
              <SafetyCodeRow kind="emergencyCode" security={security} />
            </RowSection>
            <RowSection title={t('security.passkeys.title')}>
              {security.passkeys.map(access => (
                <AccessRow
                  key={access.id}
                  kind="passkeys"
                  access={access}
                  revocable={security.passkeys.length > 1}
                />
              ))}
              <ListRow
                icon={Plus}
                title={t('security.passkeys.add')}
                busy={extra.busy}
                disabled={extra.offline}
                onPress={extra.create}
              />
            </RowSection>
            <RowSection title={t('security.devices.title')}>
              {security.devices.map(access => (
                <AccessRow
                  key={access.id}
                  kind="devices"
                  access={access}
                  revocable={!access.current}
                />
              ))}
            </RowSection>
            <RowSection title={t('profile.contact')}>
              <MenuEntry to="ChangePhone" icon={Phone} />
              <MenuEntry to="ChangeAddress" icon={MapPin} />
            </RowSection>
          </>
        )}
      </RemoteView>
    </Screen>
  );
}
