import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { Security } from '@galet/contract/api';
import {
  getSecurity,
  releaseEmergencyHold,
  revokeAccess,
  saveExtraPasskey,
  startExtraPasskey,
  type Revocation,
} from '../../services/security';
import { requiredText } from '../../utils/validation';
import { useCommand, type Command } from '../data/useCommand';
import { useRemote, type Remote } from '../data/useRemote';
import { useAppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';
import {
  usePasskeyCreation,
  type PasskeyCreation,
} from '../session/usePasskeyCreation';

export type AccessKind = keyof typeof revokeAccess;

export const RECOVERY_CODE_RULE = { recoveryCode: requiredText(60) };
const SCHEMA = object(RECOVERY_CODE_RULE);

export function useSecurity(): Remote<Security> {
  return useRemote(getSecurity, {});
}

export function useExtraPasskey(): PasskeyCreation {
  const { t } = useTranslation();
  const save = useCommand(saveExtraPasskey, {
    success: t('security.passkeys.added'),
  });
  return usePasskeyCreation(useCommand(startExtraPasskey), body =>
    save.run({ body }),
  );
}

export function useRevocation(kind: AccessKind): Command<Revocation> {
  const { t } = useTranslation();
  return useCommand(revokeAccess[kind], {
    success: t(`security.${kind}.revoked`),
  });
}

export function useEmergencyRelease(
  onDone: () => void,
): Submission<{ recoveryCode: string }> {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: SCHEMA,
    defaultValues: { recoveryCode: '' },
  });
  return useSubmission(form, releaseEmergencyHold, {
    request: body => ({ body }),
    success: t('security.emergencyHold.released'),
    onDone,
  });
}
