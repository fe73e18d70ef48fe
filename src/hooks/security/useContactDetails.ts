import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { Residence } from '@galet/contract/api';
import { changeAddress, changePhone } from '../../services/contactDetails';
import { digits, RESIDENCE_RULES } from '../../utils/validation';
import { useAppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';

const CODE_SCHEMA = object({ code: digits() });
const ADDRESS_SCHEMA = object(RESIDENCE_RULES);

export function usePhoneChange(
  phone: string,
  onDone: () => void,
): Submission<{ code: string }> {
  const { t } = useTranslation();
  const form = useAppForm({ schema: CODE_SCHEMA, defaultValues: { code: '' } });
  return useSubmission(form, changePhone, {
    request: ({ code }) => ({ body: { phone, code } }),
    success: t('contact.phoneChanged'),
    onDone,
  });
}

export function useAddressChange(
  country: string,
  onDone: () => void,
): Submission<Residence> {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: ADDRESS_SCHEMA,
    defaultValues: { street: '', postalCode: '', city: '', country },
    draft: 'address',
  });
  return useSubmission(form, changeAddress, {
    request: body => ({ body }),
    success: t('contact.addressChanged'),
    onDone,
  });
}
