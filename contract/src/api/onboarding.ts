import { z } from 'zod';
import { RegistrationOptions } from './auth';
import {
  Amount,
  Cents,
  Country,
  Day,
  Empty,
  Id,
  line,
  listOf,
  Name,
  Tier,
  TypedCode,
  TypedPhone,
  type RouteTable,
} from './common';

export const Residence = z.object({
  street: line(140).min(1),
  postalCode: line(16).min(1),
  city: line(70).min(1),
  country: Country,
});
export type Residence = z.infer<typeof Residence>;

export const Identity = z.object({
  firstName: Name,
  lastName: Name,
  birthDate: Day,
  nationality: Country,
  residence: Residence,
  /** As typed; without a calling code it is read in the country of residence. */
  phone: TypedPhone,
});
export type Identity = z.infer<typeof Identity>;

export const KycStatus = z.enum(['draft', 'pending', 'approved', 'rejected']);
export type KycStatus = z.infer<typeof KycStatus>;

export const Deposit = z.object({
  amountCents: Cents,
  status: z.enum(['started', 'authorized', 'declined', 'captured', 'voided']),
  /** The processor's page, where the card is typed. It links back to galet://deposit. */
  url: z.string(),
});
export type Deposit = z.infer<typeof Deposit>;

export const Application = z.object({
  id: Id,
  plan: Tier,
  kycStatus: KycStatus,
  /** What a draft still needs first; `submitted` once it has left the applicant's hands. */
  step: z.enum([
    'identity',
    'phone',
    'documents',
    'consent',
    'passkey',
    'deposit',
    'submitted',
  ]),
  identity: Identity.nullable(),
  /** Why the reviewer asked for new photos. Sending them resubmits the application. */
  reviewReason: z.string().nullable(),
  deposit: Deposit.nullable(),
  today: Day,
});
export type Application = z.infer<typeof Application>;

export const Consent = z.object({
  version: z.string(),
  sections: z.array(z.object({ title: z.string(), text: z.string() })),
});
export type Consent = z.infer<typeof Consent>;

export const CountryName = z.object({ code: z.string(), name: z.string() });
export type CountryName = z.infer<typeof CountryName>;

export const onboardingRoutes = {
  'GET /countries': {
    summary: 'Countries, named and sorted in the language asked for',
    response: listOf(CountryName),
  },
  'GET /consent': {
    summary: 'The text that an applicant agrees to',
    response: Consent,
  },
  'POST /applications': {
    summary: 'Step 1: start a draft, and get the token that resumes it',
    body: z.object({ plan: Tier }),
    response: z.object({ token: z.string(), application: Application }),
  },
  'GET /application': {
    summary: 'Where the application stands',
    response: Application,
  },
  'PATCH /application': {
    summary: 'Step 1 again: choose another tier',
    body: z.object({ plan: Tier }),
    response: Application,
  },
  'PUT /application/identity': {
    summary:
      'Step 2: save the identity, and text a code to a phone not yet proved',
    body: Identity,
    response: Application,
  },
  'POST /application/phone-code': {
    summary: 'Step 2: text a new code',
    body: Empty,
  },
  'POST /application/phone': {
    summary: 'Step 2: prove the phone',
    body: z.object({ code: TypedCode }),
    response: Application,
  },
  'POST /kyc/documents': {
    summary: 'Step 3, and recovery: send the ID photo and the selfie',
    upload: ['idPhoto', 'selfie'],
  },
  'POST /application/consent': {
    summary: 'Step 4: agree to the text',
    body: z.object({ version: line(20) }),
    response: Application,
  },
  'POST /application/passkey-options': {
    summary:
      'Step 5: start making the passkey, then call /auth/passkey/register',
    body: Empty,
    response: RegistrationOptions,
  },
  'POST /application/deposit': {
    summary: 'Step 6: start the optional first deposit',
    body: z.object({ amountCents: Amount }),
    response: Application,
  },
  'POST /application/submit': {
    summary: 'Step 6: send the application to review',
    body: Empty,
    response: Application,
  },
} as const satisfies RouteTable;
