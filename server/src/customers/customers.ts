import { sql, type Updateable } from 'kysely';
import type { Identity, User } from '@galet/contract/api';
import { passkeysOf } from '../auth/passkeys';
import type { Reader, Tx } from '../bank';
import { takeTurns } from '../db/statements';
import { refusals } from '../http/Refusal';
import { found } from '../http/refusals';
import { formatPhone } from '../sms/phoneNumbers';
import type { CustomerTables } from './tables';

/** A customer past step 2 of the application. */
export type Customer = CustomerTables['customers'] & { identity: Identity };

const refuse = refusals({
  phone_taken: {
    status: 409,
    field: 'phone',
    en: 'This number already has a Galet account. Sign in, or recover that account.',
    fr: 'Ce numéro a déjà un compte Galet. Connectez-vous, ou récupérez ce compte.',
  },
});

const countryNames = new Intl.DisplayNames('fr', { type: 'region' });

export function fullName({
  firstName,
  lastName,
}: Pick<Identity, 'firstName' | 'lastName'>): string {
  return `${firstName} ${lastName}`;
}

/** As the French post reads it. */
export function addressOf({ residence }: Pick<Identity, 'residence'>): string {
  return `${residence.street}, ${residence.postalCode} ${residence.city}, ${countryNames.of(residence.country)}`;
}

export async function customerOf(
  { db }: Reader,
  id: string,
): Promise<Customer> {
  return found(
    await db
      .selectFrom('customers')
      .selectAll()
      .where('id', '=', id)
      .$castTo<Customer>()
      .executeTakeFirst(),
  );
}

export async function updateCustomer(
  tx: Tx,
  id: string,
  change: Updateable<CustomerTables['customers']>,
): Promise<void> {
  await tx.db
    .updateTable('customers')
    .set(change)
    .where('id', '=', id)
    .execute();
}

/** Call it only once the caller has proved the number, or it would tell strangers who banks here. */
export async function requireFreePhone(
  tx: Tx,
  phone: string,
  customerId: string,
): Promise<void> {
  tx.write(takeTurns(phone));
  const holders = await tx.db
    .selectFrom('customers')
    .innerJoin('accounts', 'accounts.customerId', 'customers.id')
    .select(['customers.id', 'kind', 'status'])
    .where(sql`identity ->> 'phone'`, '=', phone)
    .execute();
  if (
    holders.some(
      ({ id, kind, status }) =>
        id !== customerId && kind === 'current' && status !== 'closed',
    )
  ) {
    throw refuse('phone_taken');
  }
}

export async function profileOf(reader: Reader, id: string): Promise<User> {
  const [customer, passkeys] = await Promise.all([
    customerOf(reader, id),
    passkeysOf(reader, id),
  ]);
  return {
    ...customer.identity,
    id,
    passkeyId: passkeys.at(-1)?.id ?? null,
    displayPhone: formatPhone(customer.identity.phone),
    address: addressOf(customer.identity),
    language: customer.language,
    kycStatus: customer.kycStatus,
    createdAt: customer.createdAt.toISOString(),
    deletionRequestedAt: customer.deletionRequestedAt?.toISOString() ?? null,
  };
}
