import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { CodeOffer } from '../../components/security/CodeOffer';
import { CodeReveal } from '../../components/security/CodeReveal';
import { useTextSharing } from '../../hooks/common/useTextSharing';
import { useRecoveryCode } from '../../hooks/security/useSafetyCodes';

export function RecoveryCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const share = useTextSharing();
  const making = useRecoveryCode();

  if (!making.made) {
    return <CodeOffer kind="recoveryCode" making={making} />;
  }
  const { code } = making.made;
  return (
    <CodeReveal kind="recoveryCode" code={code}>
      <Button
        label={t('security.recoveryCode.save')}
        icon={Share}
        variant="secondary"
        onPress={() => share(t('security.recoveryCode.shared', { code }))}
      />
    </CodeReveal>
  );
}
