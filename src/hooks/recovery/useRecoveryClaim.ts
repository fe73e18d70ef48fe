import { object } from 'yup';
import type { CodeRecovery, IdentityRecovery } from '@galet/contract/api';
import { recoverByCode, recoverByIdentity } from '../../services/recovery';
import { parseDay } from '../../utils/days';
import { digits, personName, typedDay } from '../../utils/validation';
import { useAppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';
import { RECOVERY_CODE_RULE } from '../security/useSecurity';

export type OnClaimed = (token: string) => Promise<void>;

const CODE_SCHEMA = object({ code: digits(), ...RECOVERY_CODE_RULE });
const IDENTITY_SCHEMA = object({
  code: digits(),
  firstName: personName(),
  lastName: personName(),
  birthDate: typedDay(),
});

export function useCodeClaim(
  phone: string,
  onClaimed: OnClaimed,
): Submission<Omit<CodeRecovery, 'phone'>> {
  const form = useAppForm({
    schema: CODE_SCHEMA,
    defaultValues: { code: '', recoveryCode: '' },
  });
  return useSubmission(form, recoverByCode, {
    request: values => ({ body: { ...values, phone } }),
    onDone: ({ token }) => onClaimed(token),
  });
}

export function useIdentityClaim(
  phone: string,
  onClaimed: OnClaimed,
): Submission<Omit<IdentityRecovery, 'phone'>> {
  const form = useAppForm({
    schema: IDENTITY_SCHEMA,
    defaultValues: { code: '', firstName: '', lastName: '', birthDate: '' },
  });
  return useSubmission(form, recoverByIdentity, {
    request: values => ({
      body: { ...values, phone, birthDate: parseDay(values.birthDate) ?? '' },
    }),
    onDone: ({ token }) => onClaimed(token),
  });
}
