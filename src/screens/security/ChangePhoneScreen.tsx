import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRows } from '../../components/common/DetailRows';
import {
  NumberStep,
  TextedCodeStep,
} from '../../components/security/PhoneProofSteps';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useProfile } from '../../hooks/profile/useProfile';
import { usePhoneChange } from '../../hooks/security/useContactDetails';
import {
  usePhoneProof,
  type PhoneProof,
} from '../../hooks/security/usePhoneProof';

function ConfirmStep({ proof }: { proof: PhoneProof }): ReactNode {
  const { t } = useTranslation();
  const change = usePhoneChange(proof.textedTo, useAppNavigation().goBack);
  return (
    <TextedCodeStep
      proof={proof}
      submission={change}
      submitLabel={t('common.confirm')}
    />
  );
}

export function ChangePhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const proof = usePhoneProof('change');
  const user = useProfile().data;
  return proof.textedTo ? (
    <ConfirmStep proof={proof} />
  ) : (
    <NumberStep
      proof={proof}
      title={t('menu.ChangePhone')}
      label={t('contact.newPhone')}
    >
      <DetailRows
        rows={[{ label: t('contact.currentPhone'), value: user?.displayPhone }]}
      />
    </NumberStep>
  );
}
