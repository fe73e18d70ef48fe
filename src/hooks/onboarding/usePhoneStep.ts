import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { provePhone, resendPhoneCode } from '../../services/application';
import { digits } from '../../utils/validation';
import { useAppForm, type AppForm } from '../useAppForm';
import { useCommand, type CommandState } from '../useCommand';
import type { Applying } from './useApplication';

const schema = object({ code: digits() });

interface PhoneStep {
  form: AppForm<{ code: string }>;
  proof: CommandState;
  resending: CommandState;
  submit(): Promise<void>;
  resend(): Promise<void>;
}

export function usePhoneStep(applying: Applying): PhoneStep {
  const { t } = useTranslation();
  const form = useAppForm({ schema, defaultValues: { code: '' } });
  const proof = useCommand(provePhone, {
    onRefusal: refusal => form.showRefusal({ ...refusal, field: 'code' }),
  });
  const resending = useCommand(resendPhoneCode, {
    success: t('onboarding.phone.resent'),
  });

  return {
    form,
    proof,
    resending,
    submit: form.handleSubmit(async body =>
      applying.advance(await proof.run({ body })),
    ),
    async resend() {
      if ((await resending.run({})).status === 'done') {
        form.reset();
      }
    },
  };
}
