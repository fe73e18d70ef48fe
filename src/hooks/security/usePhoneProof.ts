import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { textCode } from '../../services/contactDetails';
import { requiredText } from '../../utils/validation';
import { useAppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';

const SCHEMA = object({ phone: requiredText(40) });

/** Submitting texts a code to the number typed, the first time and each time after. */
export interface PhoneProof extends Submission<{ phone: string }> {
  /** Empty until a code has left. */
  textedTo: string;
  changeNumber(): void;
}

export function usePhoneProof(purpose: keyof typeof textCode): PhoneProof {
  const { t } = useTranslation();
  const [textedTo, setTextedTo] = useState('');
  const form = useAppForm({
    schema: SCHEMA,
    defaultValues: { phone: '' },
    draft: purpose === 'change' ? 'phone' : undefined,
  });
  const texting = useSubmission(form, textCode[purpose], {
    request: body => ({ body }),
    success: textedTo && t('onboarding.phone.resent'),
    onRefusal: refusal => !textedTo && form.showRefusal(refusal),
    onDone: (_, { phone }) => setTextedTo(phone),
  });
  return { ...texting, textedTo, changeNumber: () => setTextedTo('') };
}
