import { randomInt } from 'node:crypto';
import type { Decision } from '@galet/contract/api';
import { Applicant } from '../journeys/support/Applicant';
import type { Key, Step, Visitor } from './Visitor';

export function type(field: Key, text: string) {
  return (visitor: Visitor) => visitor.field(visitor.words(field)).fill(text);
}

export function see(text: Key): Step {
  return visitor => visitor.sees(visitor.words(text));
}

const numbers = new WeakMap<Visitor, string>();

export function typeNewNumber(field: Key): Step {
  return visitor => {
    const number = `+336123${randomInt(10_000, 100_000)}`;
    numbers.set(visitor, number);
    return type(field, number)(visitor);
  };
}

export const typeTextedCode: Step = async visitor => {
  const code = await visitor.bank.lastSmsCode(numbers.get(visitor));
  await type('onboarding.phone.code', code)(visitor);
};

export const TAKE_PHOTOS: Step[] = [
  'photos.take',
  see('photos.retake'),
  'photos.take',
];

type FirstNames = Record<Visitor['language'], string>;

export function introduce(names: FirstNames): Step[] {
  return [
    visitor => type('identity.firstName', names[visitor.language])(visitor),
    type('identity.lastName', 'Lefèvre'),
    type('identity.birthDate', '7.3.1994'),
  ];
}

/** Each view of an application, from its second step to the wait for a decision. */
export function application(names: FirstNames): Record<string, Step[]> {
  return {
    identity: ['onboarding.plan.continue'],
    mistakes: ['common.continue'],
    phone: [
      ...introduce(names),
      type('identity.street', '12 rue des Galets'),
      type('identity.postalCode', '76600'),
      type('identity.city', 'Le Havre'),
      typeNewNumber('identity.phone'),
      'common.continue',
    ],
    documents: [typeTextedCode],
    photos: TAKE_PHOTOS,
    terms: ['photos.send'],
    passkey: ['onboarding.consent.accept', 'common.continue'],
    deposit: ['onboarding.passkey.create', see('onboarding.deposit.title')],
    pending: ['onboarding.deposit.skip'],
  };
}

/** The decision comes while the app is closed, or an approval would go straight to Home. */
export function decide(names: FirstNames, decision: Decision): Step[] {
  return [
    async visitor => {
      await visitor.page.goto('about:blank');
      await new Applicant(
        visitor.bank,
        visitor,
        names[visitor.language],
      ).receive(decision);
      await visitor.enterAs('nobody');
    },
    'welcome.resume',
  ];
}
