import { object, type InferType } from 'yup';
import { saveIdentity } from '../../services/application';
import { parseDay } from '../../utils/days';
import {
  personName,
  requiredText,
  RESIDENCE_RULES,
  typedDay,
} from '../../utils/validation';
import { useFormat } from '../common/useFormat';
import { useAppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';
import { IDENTITY_DRAFT, type Applying } from './useApplication';

const SCHEMA = object({
  firstName: personName(),
  lastName: personName(),
  birthDate: typedDay(),
  nationality: requiredText(),
  ...RESIDENCE_RULES,
  phone: requiredText(40),
});
type Values = InferType<typeof SCHEMA>;

const BLANK: Values = {
  firstName: '',
  lastName: '',
  birthDate: '',
  nationality: 'FR',
  street: '',
  postalCode: '',
  city: '',
  country: 'FR',
  phone: '',
};

export function useIdentityStep(applying: Applying): Submission<Values> {
  const format = useFormat();
  const saved = applying.remote.data?.identity;
  const form = useAppForm<Values>({
    schema: SCHEMA,
    draft: IDENTITY_DRAFT,
    defaultValues: saved
      ? {
          ...saved,
          ...saved.residence,
          birthDate: format.day(saved.birthDate, 'numeric'),
        }
      : BLANK,
    serverFields: {
      'residence.street': 'street',
      'residence.postalCode': 'postalCode',
      'residence.city': 'city',
      'residence.country': 'country',
    },
  });

  return useSubmission(form, saveIdentity, {
    request: ({ street, postalCode, city, country, ...person }) => ({
      body: {
        ...person,
        birthDate: parseDay(person.birthDate) ?? '',
        residence: { street, postalCode, city, country },
      },
    }),
    onDone: applying.advance,
  });
}
