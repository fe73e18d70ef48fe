import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { provePhone, resendPhoneCode } from '../../services/application';
import { digits } from '../../utils/validation';
import { useCommand, whenDone, type CommandState } from '../data/useCommand';
import { useAppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';
import type { Applying } from './useApplication';

const SCHEMA = object({ code: digits() });

interface PhoneStep extends Submission<{ code: string }> {
  resending: CommandState;
  resend(): Promise<void>;
}

export function usePhoneStep(applying: Applying): PhoneStep {
  const { t } = useTranslation();
  const form = useAppForm({ schema: SCHEMA, defaultValues: { code: '' } });
  const proof = useSubmission(form, provePhone, {
    request: body => ({ body }),
    onDone: applying.advance,
    onRefusal: refusal => form.showRefusal({ ...refusal, field: 'code' }),
  });
  const resending = useCommand(resendPhoneCode, {
    success: t('onboarding.phone.resent'),
  });

  return {
    ...proof,
    resending,
    resend: () => resending.run({}).then(whenDone(() => form.reset())),
  };
}
