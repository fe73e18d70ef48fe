import { TERMS } from '@galet/contract/terms';
import { addressOf, customerOf } from '../../customers/customers';
import { holdUntil } from '../../customers/holds';
import { availableCents } from '../../ledger/accounts';
import { en, fr } from '../../text/words';
import type { Answers } from './answer';
import { statusLine } from './cards';

const ACCOUNT_STATUSES = {
  open: null,
  closing: {
    en: 'Your account is being closed, as you asked.',
    fr: 'Votre compte est en cours de clôture, à votre demande.',
  },
  closed: { en: 'Your account is closed.', fr: 'Votre compte est clôturé.' },
};

export const accountAnswers: Answers<
  | 'statements'
  | 'profile'
  | 'identity_check'
  | 'eligibility'
  | 'sign_in'
  | 'restrictions'
  | 'lost_phone'
  | 'close_account'
> = {
  statements: () => ({
    lines: [
      {
        en: 'Each month’s statement is ready once the month has ended, as a PDF, a CSV or an OFX file; none is posted. A transfer’s receipt is on the transfer, and “Download my data” is in Profile.',
        fr: 'Le relevé de chaque mois est prêt une fois le mois terminé, en PDF, CSV ou OFX ; aucun n’est envoyé par courrier. Le justificatif d’un virement est sur le virement, et « Télécharger mes données » dans Profil.',
      },
    ],
    link: { to: 'statements' },
  }),

  async profile({ reader, customerId }) {
    const address = addressOf((await customerOf(reader, customerId)).identity);
    return {
      lines: [
        {
          en: `Your address is ${address}. You can change it from Profile, like your phone number, language and notifications. For your name or date of birth, write to Support.`,
          fr: `Votre adresse est ${address}. Vous pouvez la modifier depuis Profil, comme votre téléphone, la langue et les notifications. Pour votre nom ou votre date de naissance, écrivez au service client.`,
        },
      ],
      link: { to: 'profile' },
    };
  },

  identity_check: () => ({
    lines: [
      {
        en: 'The law has every bank check who its customers are before an account opens. Galet asks for a photo of an identity document and a selfie, which a member of staff reviews and we keep encrypted. If they are sent back, retake them in good light, whole and without glare.',
        fr: 'La loi impose à toute banque de vérifier l’identité de ses clients avant d’ouvrir un compte. Galet demande la photo d’une pièce d’identité et un selfie, examinés par notre équipe et conservés chiffrés. S’ils sont redemandés, reprenez-les en pleine lumière, en entier et sans reflet.',
      },
      {
        en: 'Yours is approved. The app asks for no proof of where your money comes from: each credit shows its sender.',
        fr: 'La vôtre est validée. L’application ne demande pas de justifier l’origine des fonds : chaque crédit indique son émetteur.',
      },
    ],
    chips: ['support'],
  }),

  eligibility: () => ({
    lines: [
      {
        en: `Anyone aged ${TERMS.minimumAge} or over can apply in the app, in a few minutes, with an identity document, an address and a mobile number. There are no accounts for children. The account is French and in euros; you can apply from another country, and each application is reviewed.`,
        fr: `Toute personne de ${TERMS.minimumAge} ans ou plus peut faire une demande dans l’application, en quelques minutes, avec une pièce d’identité, une adresse et un numéro de mobile. Il n’y a pas de compte pour mineur. Le compte est français et en euros ; la demande peut venir d’un autre pays, et chacune est examinée.`,
      },
    ],
  }),

  sign_in: () => ({
    lines: [
      {
        en: `Galet has no password or passcode to forget or reset: your passkey signs you in with your phone’s own face, fingerprint or code. ${TERMS.signInTries} failures lock sign-in for ${TERMS.lockMinutes} minutes, and a session ends after ${TERMS.idleMinutes} idle minutes. Security has your passkeys, devices and recovery code. If your passkey is gone, recover the account from the welcome screen.`,
        fr: `Galet n’a pas de mot de passe à oublier : votre clé d’accès vous connecte avec le visage, l’empreinte ou le code de votre téléphone. ${TERMS.signInTries} échecs bloquent la connexion ${TERMS.lockMinutes} minutes, et une session se ferme après ${TERMS.idleMinutes} minutes d’inactivité. Clés, appareils et code de récupération sont dans Sécurité. Sans votre clé, récupérez le compte depuis l’écran de bienvenue.`,
      },
    ],
    link: { to: 'security' },
  }),

  async restrictions({ reader, customerId, account, cards }) {
    const customer = await customerOf(reader, customerId);
    const emergency = holdUntil(customer, 'emergency', reader.now);
    const recovery = holdUntil(customer, 'recovery', reader.now);
    const restrictions = [
      ACCOUNT_STATUSES[account.status],
      emergency && {
        en: `Your emergency code was used: transfers and unblocking wait until ${en.moment(emergency)}, or for your recovery code.`,
        fr: `Votre code d’urgence a été utilisé : virements et déblocage attendent le ${fr.moment(emergency)}, ou votre code de récupération.`,
      },
      recovery && {
        en: `Your account was just recovered: a new payee, a higher limit or a new phone number waits until ${en.moment(recovery)}.`,
        fr: `Votre compte vient d’être récupéré : nouveau bénéficiaire, hausse de plafond et nouveau numéro attendent le ${fr.moment(recovery)}.`,
      },
      availableCents(account) < 0 && {
        en: 'Your balance is below zero, so new debits are refused until you add money.',
        fr: 'Votre solde est négatif : les nouveaux débits sont refusés jusqu’à un versement.',
      },
    ];
    const none = {
      en: 'Your account is open, and is neither frozen nor on hold.',
      fr: 'Votre compte est ouvert, sans blocage ni restriction.',
    };
    return {
      lines: [
        ...restrictions,
        !restrictions.some(Boolean) && none,
        ...cards.map(statusLine),
      ],
      link: { to: 'security' },
      chips: ['card_declined', 'support'],
    };
  },

  lost_phone: () => ({
    lines: [
      {
        en: `No one can open Galet on it without your face, fingerprint or phone code. In Security, sign that device out and revoke its passkey, then block your cards. From any browser, your emergency code blocks the cards and ends every session; transfers then wait ${TERMS.emergencyHoldHours} hours. On a new phone, sign in with a synced passkey, or recover the account from the welcome screen.`,
        fr: `Personne ne peut y ouvrir Galet sans votre visage, votre empreinte ou le code du téléphone. Dans Sécurité, déconnectez cet appareil et révoquez sa clé, puis bloquez vos cartes. Depuis tout navigateur, votre code d’urgence bloque les cartes et ferme les sessions ; les virements attendent alors ${TERMS.emergencyHoldHours} heures. Sur un nouveau téléphone, utilisez une clé synchronisée, ou récupérez le compte depuis l’écran de bienvenue.`,
      },
    ],
    link: { to: 'security' },
    chips: ['block_card'],
  }),

  close_account: () => ({
    lines: [
      {
        en: `Closing is free. It stops your cards, standing orders and direct debits, pays your interest and sends what is left to a payee. You can then ask for your data to be deleted: chats, goals and alerts go at once, identity and history ${TERMS.retentionYears} years after closing.`,
        fr: `La clôture est gratuite. Elle arrête cartes, virements permanents et prélèvements, verse vos intérêts et envoie le reste à un bénéficiaire. Vous pouvez ensuite demander la suppression de vos données : conversations, objectifs et alertes aussitôt, identité et historique ${TERMS.retentionYears} ans après la clôture.`,
      },
    ],
    link: { to: 'closing' },
  }),
};
