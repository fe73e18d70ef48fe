import type { NewGoal, NewPayee } from '@galet/contract/api';
import type { PlanCode } from '@galet/contract/plans';

export type Habit = [
  merchant: string,
  mcc: string,
  timesAMonth: number,
  leastEuros: number,
  mostEuros: number,
];
export type Monthly = [name: string, dayOfMonth: number, cents: number];

export interface Persona {
  firstName: string;
  lastName: string;
  plan: PlanCode;
  balanceCents: number;
  salary: Monthly;
  rentCents: number;
  /** The landlord first. */
  payees: NewPayee[];
  savingCents: number;
  subscriptions: Monthly[];
  debits: Monthly[];
  habits: Habit[];
  /** Spent in dollars, during a trip. */
  abroad: Habit[];
  goals: NewGoal[];
}

const NEW_YORK: Habit[] = [
  ['Joe’s Pizza', '5814', 30, 9, 28],
  ['MTA Subway', '4111', 30, 3, 12],
  ['MoMA', '7991', 8, 25, 60],
];

export const PEOPLE: Persona[] = [
  {
    firstName: 'Léa',
    lastName: 'Marchand',
    plan: 'basic',
    balanceCents: 1750_00,
    salary: ['Atelier Beaulieu', 27, 1780_00],
    rentCents: 590_00,
    payees: [
      { name: 'SCI des Tilleuls', iban: 'FR7630004000310001234567865' },
      { name: 'Zoé Marchand', iban: 'FR7620041010050500013402606' },
    ],
    savingCents: 120_00,
    subscriptions: [['Spotify', 12, 11_12]],
    debits: [
      ['Free Mobile', 9, 19_99],
      ['EDF', 15, 48_00],
    ],
    habits: [
      ['Lidl', '5411', 6, 22, 58],
      ['Boulangerie Honoré', '5462', 5, 3, 7],
      ['Le Nid', '5812', 4, 16, 34],
      ['Naolib', '4111', 2, 9, 17],
      ['Cinéma Katorza', '7832', 1.5, 8, 19],
      ['Vinted', '5651', 2, 18, 55],
      ['Pharmacie du Bouffay', '5912', 1, 8, 22],
      ['Distributeur Commerce', '6011', 1, 20, 20],
    ],
    abroad: [],
    goals: [
      { kind: 'spend_cap', category: 'groceries', amountCents: 300_00 },
      { kind: 'spend_cap', category: 'restaurants', amountCents: 120_00 },
    ],
  },
  {
    firstName: 'Karim',
    lastName: 'Haddad',
    plan: 'middle',
    balanceCents: 2800_00,
    salary: ['Studio Lumen', 28, 2760_00],
    rentCents: 890_00,
    payees: [
      { name: 'Agence Loire Habitat', iban: 'FR7610107001180001234567822' },
      { name: 'Samir Haddad', iban: 'BE68539007547034' },
    ],
    savingCents: 350_00,
    subscriptions: [
      ['Netflix', 6, 13_49],
      ['Deezer', 18, 11_99],
    ],
    debits: [
      ['Orange', 10, 42_99],
      ['Engie', 14, 76_00],
      ['Basic-Fit', 4, 29_99],
    ],
    habits: [
      ['Carrefour', '5411', 6, 38, 92],
      ['Chez Maman', '5812', 5, 19, 52],
      ['TotalEnergies', '5541', 2, 48, 70],
      ['Decathlon', '5941', 1, 30, 90],
      ['Fnac', '5732', 1, 30, 85],
      ['SNCF Connect', '4112', 1, 45, 110],
    ],
    abroad: NEW_YORK,
    goals: [
      { kind: 'spend_cap', category: 'restaurants', amountCents: 250_00 },
    ],
  },
  {
    firstName: 'Chloé',
    lastName: 'N’Diaye',
    plan: 'top',
    balanceCents: 5200_00,
    salary: ['Cabinet Armor', 26, 4650_00],
    rentCents: 1380_00,
    payees: [
      { name: 'Foncière de l’Erdre', iban: 'DE89370400440532013000' },
      { name: 'Awa N’Diaye', iban: 'ES9121000418450200051332' },
    ],
    savingCents: 800_00,
    subscriptions: [
      ['Netflix', 8, 19_99],
      ['Disney+', 21, 9_99],
    ],
    debits: [
      ['MAIF', 5, 94_20],
      ['Bouygues Telecom', 11, 54_99],
      ['EDF', 16, 128_00],
    ],
    habits: [
      ['Monoprix', '5411', 7, 55, 135],
      ['La Cigale', '5812', 4, 48, 120],
      ['Uber', '4121', 3, 12, 31],
      ['Galeries Lafayette', '5311', 2, 60, 170],
      ['Air France', '4511', 0.7, 190, 480],
      ['Librairie Coiffard', '5942', 1, 18, 45],
    ],
    abroad: [...NEW_YORK, ['The Hoxton', '7011', 20, 190, 260]],
    goals: [{ kind: 'spend_cap', category: 'shopping', amountCents: 400_00 }],
  },
];
