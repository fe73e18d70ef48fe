import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { CommandButton } from '../../components/common/CommandButton';
import { QrImage } from '../../components/common/QrImage';
import { CodeOffer } from '../../components/security/CodeOffer';
import { CodeReveal } from '../../components/security/CodeReveal';
import { useTextSharing } from '../../hooks/common/useTextSharing';
import {
  useEmergencyCode,
  useEmergencySheet,
} from '../../hooks/security/useSafetyCodes';

export function EmergencyCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const share = useTextSharing();
  const making = useEmergencyCode();
  const sheet = useEmergencySheet();

  if (!making.made) {
    return <CodeOffer kind="emergencyCode" making={making} />;
  }
  const { code, url, qr } = making.made;
  return (
    <CodeReveal
      kind="emergencyCode"
      code={code}
      picture={<QrImage code={qr} label={t('security.emergencyCode.qr')} />}
    >
      <CommandButton
        command={sheet}
        label={t('security.emergencyCode.print')}
        icon={Printer}
        variant="secondary"
        onPress={() => sheet.run({ body: { code } })}
      />
      <Button
        label={t('security.emergencyCode.give')}
        icon={Share}
        variant="secondary"
        onPress={() => share(t('security.emergencyCode.shared', { code, url }))}
      />
    </CodeReveal>
  );
}
