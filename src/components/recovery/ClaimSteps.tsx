import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCodeClaim,
  useIdentityClaim,
  type OnClaimed,
} from '../../hooks/recovery/useRecoveryClaim';
import {
  usePhoneProof,
  type PhoneProof,
} from '../../hooks/security/usePhoneProof';
import { Text } from '../common/Text';
import { PersonFields } from '../form/PersonFields';
import { NumberStep, TextedCodeStep } from '../security/PhoneProofSteps';
import { RecoveryCodeField } from '../security/RecoveryCodeField';

interface ClaimProps {
  proof: PhoneProof;
  onClaimed: OnClaimed;
}

function CodeClaim({ proof, onClaimed }: ClaimProps): ReactNode {
  const { t } = useTranslation();
  const claim = useCodeClaim(proof.textedTo, onClaimed);
  return (
    <TextedCodeStep
      proof={proof}
      submission={claim}
      submitLabel={t('common.continue')}
    >
      <RecoveryCodeField submission={claim} />
    </TextedCodeStep>
  );
}

function IdentityClaim({ proof, onClaimed }: ClaimProps): ReactNode {
  const { t } = useTranslation();
  const claim = useIdentityClaim(proof.textedTo, onClaimed);
  return (
    <TextedCodeStep
      proof={proof}
      submission={claim}
      submitLabel={t('common.continue')}
    >
      <PersonFields control={claim.form.control} />
    </TextedCodeStep>
  );
}

const CLAIMS = { byCode: CodeClaim, byIdentity: IdentityClaim };
export type Way = keyof typeof CLAIMS;

interface Props {
  way: Way;
  onClaimed: OnClaimed;
  onBack(): void;
}

/** Either way starts with a phone number, then sends its texted code with a second proof. */
export function ClaimSteps({ way, onClaimed, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const proof = usePhoneProof('recovery');
  const Claim = CLAIMS[way];
  return proof.textedTo ? (
    <Claim proof={proof} onClaimed={onClaimed} />
  ) : (
    <NumberStep
      proof={proof}
      title={t('recovery.title')}
      label={t('identity.phone')}
      onBack={onBack}
    >
      <Text color="secondary">{t(`recovery.${way}.whichNumber`)}</Text>
    </NumberStep>
  );
}
