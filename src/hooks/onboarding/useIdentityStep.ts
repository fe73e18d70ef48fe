import { object, type InferType } from 'yup';
import { saveIdentity } from '../../services/application';
import { parseDay } from '../../utils/days';
import {
  personName,
  requiredText,
  RESIDENCE_RULES,
  typedDay,
} from '../../utils/validation';
import { useAppForm, type AppForm } from '../useAppForm';
import { useCommand, type CommandState } from '../useCommand';
import { useFormat } from '../useFormat';
import type { Applying } from './useApplication';

const schema = object({
  firstName: personName(),
  lastName: personName(),
  birthDate: typedDay(),
  nationality: requiredText(),
  ...RESIDENCE_RULES,
  phone: requiredText(40),
});
type Values = InferType<typeof schema>;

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

interface IdentityStep {
  form: AppForm<Values>;
  command: CommandState;
  submit(): Promise<void>;
}

export function useIdentityStep(applying: Applying): IdentityStep {
  const format = useFormat();
  const saved = applying.remote.data?.identity;
  const form = useAppForm<Values>({
    schema,
    draft: 'identity',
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
  const command = useCommand(saveIdentity, { onRefusal: form.showRefusal });

  const submit = form.handleSubmit(async values => {
    const { street, postalCode, city, country, ...person } = values;
    const outcome = await command.run({
      body: {
        ...person,
        birthDate: parseDay(person.birthDate) ?? '',
        residence: { street, postalCode, city, country },
      },
    });
    if (outcome.status === 'done') {
      form.discardDraft();
    }
    applying.advance(outcome);
  });
  return { form, command, submit };
}
