import type { Words } from '../text/words';

export const TITLES = {
  first_deposit: { en: 'First deposit', fr: 'Premier versement' },
  to_savings: { en: 'To savings', fr: 'Vers l’épargne' },
  from_savings: { en: 'From savings', fr: 'Depuis l’épargne' },
  auto_saving: { en: 'Automatic saving', fr: 'Épargne automatique' },
  round_up: { en: 'Round-up', fr: 'Arrondi' },
  interest: { en: 'Interest', fr: 'Intérêts' },
  plan_fee: { en: 'Monthly fee', fr: 'Cotisation mensuelle' },
  fee_adjustment: {
    en: 'Foreign fee adjustment',
    fr: 'Ajustement des frais de change',
  },
} as const satisfies Record<string, Words>;

export type Title = keyof typeof TITLES;
