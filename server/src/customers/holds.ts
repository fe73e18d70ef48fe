import type { Reader } from '../bank';
import { refusals } from '../http/Refusal';
import { en, fr } from '../text/words';
import { customerOf, type Customer } from './customers';

type Hold = 'recovery' | 'emergency';

const refuse = refusals({
  recovery_hold: (until: Date) => ({
    status: 422,
    en: `Your account was just recovered. To protect you, this waits until ${en.moment(until)}.`,
    fr: `Votre compte vient d’être récupéré. Pour vous protéger, cette action attendra le ${fr.moment(until)}.`,
  }),
  emergency_hold: (until: Date) => ({
    status: 422,
    en: `Your emergency code was used. This waits until ${en.moment(until)}, or until you enter your recovery code in Security.`,
    fr: `Votre code d’urgence a été utilisé. Attendez le ${fr.moment(until)}, ou saisissez votre code de récupération dans Sécurité.`,
  }),
});

export function holdUntil(
  customer: Customer,
  hold: Hold,
  now: Date,
): Date | null {
  const until = customer[`${hold}HoldUntil`];
  return until && until > now ? until : null;
}

export async function requireNoHold(
  reader: Reader,
  customerId: string,
  ...holds: Hold[]
): Promise<Customer> {
  const customer = await customerOf(reader, customerId);
  for (const hold of holds) {
    const until = holdUntil(customer, hold, reader.now);
    if (until) {
      throw refuse(`${hold}_hold`, until);
    }
  }
  return customer;
}
