import type { ScreenName } from '../../src/navigation/types';
import {
  application,
  decide,
  introduce,
  see,
  TAKE_PHOTOS,
  type,
  typeNewNumber,
  typeTextedCode,
} from './steps';
import type { Step, Who } from './Visitor';

export interface Visit {
  /** By default, the Middle plan's demo customer. */
  as?: Who;
  /** From the first screen to this one. */
  path: Step[];
  /** The read that has a loading and an error state here. */
  reads?: RegExp;
  /** Further views, each reached from the one before. */
  views?: Record<string, Step[]>;
  /** Set if a newcomer finds the screen empty. Views that change an account go here. */
  empty?: Record<string, Step[]>;
}

const PROFILE: Step[] = ['tabs.More', /Haddad|Martin/];
const PAYEES: Step[] = ['tabs.More', 'menu.Payees'];
const UPCOMING: Step[] = ['tabs.More', 'menu.Upcoming'];
const DEBITS: Step[] = ['tabs.More', 'menu.Debits'];
const PLAN: Step[] = ['tabs.More', 'menu.Plan'];
const SECURITY: Step[] = ['tabs.More', 'menu.Security'];
const GOALS: Step[] = ['tabs.Coach', 'goals.title'];

const REFUSED = { en: 'Robin', fr: 'Maël' };
const LOCKED_OUT = { en: 'Noa', fr: 'Anaïs' };
const APPROVED = { en: 'Sacha', fr: 'Inès' };

export const SCREENS: Record<ScreenName, Visit> = {
  Welcome: { as: 'nobody', path: [] },
  Onboarding: {
    as: 'nobody',
    path: ['welcome.open'],
    views: {
      ...application(REFUSED),
      refused: decide(REFUSED, { outcome: 'refuse' }),
      approved: [
        'common.close',
        'welcome.open',
        ...Object.values(application(APPROVED)).flat(),
        ...decide(APPROVED, { outcome: 'approve' }),
      ],
    },
  },
  Recovery: {
    as: 'nobody',
    path: ['welcome.recover'],
    views: {
      number: ['recovery.byIdentity.title'],
      claim: [typeNewNumber('identity.phone'), 'contact.textMe'],
      photos: [...introduce(LOCKED_OUT), typeTextedCode, 'common.continue'],
      pending: [...TAKE_PHOTOS, 'photos.send'],
    },
  },

  Home: {
    path: [],
    reads: /^\/home/,
    views: { menu: ['shortcuts.menu'] },
    empty: {},
  },
  Transactions: {
    path: ['common.seeAll'],
    reads: /^\/transactions/,
    views: {
      unmatched: [
        type('transactions.search', 'zzz'),
        see('transactions.noMatchTitle'),
      ],
    },
  },
  TransactionDetail: {
    path: ['common.seeAll', /^Carrefour/],
    reads: /^\/transactions\/./,
    views: {
      problem: ['transaction.problem'],
      category: ['common.close', 'categories.groceries'],
    },
  },
  Alerts: { path: ['alerts.title'], reads: /^\/alerts$/, empty: {} },

  Cards: {
    path: ['tabs.Cards'],
    reads: /^\/cards/,
    views: {
      details: ['cards.details.show'],
      loss: ['cards.details.hide', 'cards.loss.title'],
    },
    empty: {
      blocked: ['cards.block.title'],
      order: ['cards.order.title'],
      posted: ['common.confirm', 'cards.kind.physical'],
      activation: ['cards.activation.title'],
    },
  },
  Limits: { path: ['tabs.Cards', 'limits.title'] },
  PaymentCheck: {
    path: ['tabs.Cards', 'paymentCheck.title'],
    views: {
      yes: [type('paymentCheck.amount', '40'), see('paymentCheck.yes')],
      no: [type('paymentCheck.amount', '9000'), see('paymentCheck.no')],
    },
  },

  Transfer: {
    path: ['shortcuts.Transfer'],
    reads: /^\/payees/,
    empty: {},
    views: {
      recurring: [
        /^Samir/,
        type('transfer.amount', '45'),
        'transfer.mode.recurring',
      ],
      review: ['transfer.mode.instant', 'common.continue'],
      sent: ['common.confirm', see('transfer.stage.done')],
    },
  },
  TransferDetail: {
    path: [...UPCOMING, /^Agence/],
    reads: /^\/transfers\/./,
    views: { skip: ['transfer.skip.action'] },
  },
  Upcoming: { path: UPCOMING, reads: /^\/upcoming/, empty: {} },
  Payees: { path: PAYEES, reads: /^\/payees/, empty: {} },
  Payee: { path: [...PAYEES, /^Samir/], views: { rename: ['payees.rename'] } },
  AddPayee: {
    path: [...PAYEES, 'payees.add'],
    views: {
      mistakes: ['common.continue'],
      review: [
        type('payees.name', 'Camille Durand'),
        type('payees.iban', 'DE89370400440532013000'),
        'common.continue',
      ],
    },
  },

  Debits: { path: DEBITS, reads: /debits/, empty: {} },
  Mandate: {
    path: [...DEBITS, /^Engie/],
    views: { cap: ['debits.cap.title'] },
  },
  DebitDetail: {
    path: [...DEBITS, /^Engie.*76/],
    reads: /debits\/./,
    views: { refund: ['debits.refund.action'] },
  },

  Receive: {
    path: ['tabs.More', 'menu.Receive'],
    reads: /^\/receive/,
    views: { ask: ['receive.ask'] },
  },
  Statements: {
    path: ['tabs.More', 'menu.Statements'],
    reads: /^\/statements/,
    empty: {},
    views: { month: [/2026/] },
  },
  Savings: {
    path: ['tabs.More', 'menu.Savings'],
    reads: /^\/savings/,
    empty: { opened: ['savings.offer.open'] },
    views: {
      automatic: ['savings.auto.title'],
      close: ['common.close', 'savings.close.title'],
    },
  },

  Plan: {
    path: PLAN,
    reads: /^\/plan/,
    empty: { option: ['plan.options.insurance.title'] },
  },
  PlanChange: {
    path: [...PLAN, /Top/],
    views: { down: ['common.back', /Basic/] },
  },
  PlanWorth: { path: [...PLAN, 'worth.title'], reads: /worth/, empty: {} },

  Coach: {
    path: ['tabs.Coach'],
    reads: /^\/coach/,
    empty: {},
    views: { figures: ['coach.asTable'] },
  },
  CoachAlerts: {
    path: ['tabs.Coach', 'coach.alerts.title'],
    reads: /settings/,
  },
  Goals: { path: GOALS, reads: /^\/goals/, empty: {} },
  Goal: {
    path: [...GOALS, 'goals.new'],
    views: { target: ['goals.kind.save_target'] },
  },
  Forecast: {
    path: ['tabs.Coach', 'forecast.title'],
    reads: /forecast/,
    empty: {},
  },

  Assistant: {
    as: 'newcomer',
    path: ['shortcuts.Assistant'],
    reads: /^\/assistant/,
    views: {
      proposal: ['assistant.examples.block'],
      answered: ['assistant.card.reject'],
    },
  },
  Support: {
    as: 'newcomer',
    path: ['tabs.More', 'menu.Support'],
    reads: /^\/support/,
    views: {
      written: [type('support.write', 'Bonjour !'), 'chat.send'],
    },
  },

  More: { path: ['tabs.More'] },
  Profile: { path: PROFILE, views: { language: ['profile.language'] } },
  Notifications: {
    path: [...PROFILE, 'menu.Notifications'],
    reads: /settings/,
  },
  Closing: {
    path: [...PROFILE, 'menu.Closing'],
    reads: /closing/,
    empty: { review: ['menu.Closing'], closed: ['common.confirm'] },
  },
  Deletion: {
    path: [...PROFILE, 'menu.Deletion'],
    reads: /deletion/,
    empty: {},
  },

  Security: { as: 'newcomer', path: SECURITY, reads: /^\/security/ },
  RecoveryCode: {
    as: 'newcomer',
    path: [...SECURITY, 'security.recoveryCode.title'],
    views: { made: ['security.code.create'] },
  },
  EmergencyCode: {
    as: 'newcomer',
    path: [...SECURITY, 'security.emergencyCode.title'],
    views: { made: ['security.code.create'] },
  },
  ChangePhone: {
    path: [...PROFILE, 'menu.ChangePhone'],
    views: { code: [typeNewNumber('contact.newPhone'), 'contact.textMe'] },
  },
  ChangeAddress: {
    path: [...PROFILE, 'menu.ChangeAddress'],
    reads: /countries/,
  },
};
