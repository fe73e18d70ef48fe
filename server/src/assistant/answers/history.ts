import type { CategorySpend } from '@galet/contract/api';
import { sumOf } from '@galet/contract/money';
import { CATEGORY_NAMES } from '../../coach/categoryNames';
import { availableCents } from '../../ledger/accounts';
import { findSavings } from '../../savings/savings';
import { en, fr, inEach, type Words } from '../../text/words';
import { addMonths, firstDayOf, lastDayOf, monthOf } from '../../time/days';
import type { Focus } from '../slots/focus';
import { wholeMonth, type Period } from '../slots/periods';
import { anyOf } from '../text';
import {
  bullet,
  listed,
  money,
  type Answer,
  type Answers,
  type Asked,
} from './answer';
import { findTransactions, spendingOf, transactionLine } from './lookups';

const COMPARING = anyOf(
  'than, compare*, vs, versus, (?:plus|moins) qu[e]?, par rapport',
);

const EARNING = anyOf('earn*, income, gagne*, revenus?, rentrees');

function during({ from, to }: Period): Words {
  const month = monthOf(from);
  if (from === to) {
    return { en: `on ${en.fullDay(from)}`, fr: `le ${fr.fullDay(from)}` };
  }
  return from === firstDayOf(month) && to === lastDayOf(month)
    ? { en: `in ${en.month(month)}`, fr: `en ${fr.month(month)}` }
    : {
        en: `from ${en.fullDay(from)} to ${en.fullDay(to)}`,
        fr: `du ${fr.fullDay(from)} au ${fr.fullDay(to)}`,
      };
}

function about({ category, merchant }: Focus): Words {
  if (category) {
    const name = CATEGORY_NAMES[category];
    return { en: ` under ${name.en}`, fr: ` dans la catégorie ${name.fr}` };
  }
  return merchant
    ? { en: ` for “${merchant}”`, fr: ` pour « ${merchant} »` }
    : { en: '', fr: '' };
}

/** A word taken for a merchant may be none, so the answer goes on without it. */
async function withoutMerchant(
  answer: (asked: Asked) => Promise<Answer>,
  asked: Asked,
  period: Period,
): Promise<Answer> {
  const { lines, link } = await answer({
    ...asked,
    focus: { period: asked.focus.period },
  });
  return { lines: [nothingFound(asked.focus, period), ...lines], link };
}

function nothingFound(focus: Focus, period: Period): Words {
  const [what, when] = [about(focus), during(period)];
  return {
    en: `I see no transaction${what.en} ${when.en}.`,
    fr: `Je ne vois aucune opération${what.fr} ${when.fr}.`,
  };
}

async function transactions(asked: Asked): Promise<Answer> {
  const { focus, today } = asked;
  const period = focus.period ?? { from: addMonths(today, -12), to: today };
  const found = await findTransactions(asked, { ...focus, period, limit: 5 });
  if (found.length === 0 && focus.merchant) {
    return withoutMerchant(transactions, asked, period);
  }
  const what = inEach(
    (_, language) =>
      about(focus)[language] +
      (focus.period ? ` ${during(period)[language]}` : ''),
  );
  return {
    lines: listed(
      {
        en: `Your latest transactions${what.en}:`,
        fr: `Vos dernières opérations${what.fr} :`,
      },
      found.map(transactionLine),
      nothingFound(focus, period),
    ),
    link: { to: 'transactions' },
  };
}

async function income(asked: Asked, period: Period): Promise<Words> {
  const credits = await spendingOf(asked, { period }, ['income']);
  const [received, when] = [
    money(sumOf(credits, ({ spentCents }) => -spentCents)),
    during(period),
  ];
  return {
    en: `You received ${received.en} ${when.en}.`,
    fr: `Vous avez reçu ${received.fr} ${when.fr}.`,
  };
}

async function spending(asked: Asked): Promise<Answer> {
  const { focus, today, phrase } = asked;
  const thisMonth = wholeMonth(monthOf(today));
  const period = focus.period ?? thisMonth;
  const categories = await spendingOf(asked, { ...focus, period });
  if (categories.length === 0 && focus.merchant) {
    return withoutMerchant(spending, asked, period);
  }
  const what = about(focus);
  const total = (parts: CategorySpend[], span: Period): Words => {
    const [spent, when] = [
      money(sumOf(parts, part => part.spentCents)),
      during(span),
    ];
    return {
      en: `You spent ${spent.en}${what.en || ' in all'} ${when.en}.`,
      fr: `Vous avez dépensé ${spent.fr}${what.fr || ' au total'} ${when.fr}.`,
    };
  };
  const compares = period.from !== thisMonth.from && COMPARING.test(phrase);
  const largest = what.en ? [] : categories.slice(0, 3);
  return {
    lines: [
      EARNING.test(phrase) && (await income(asked, period)),
      total(categories, period),
      ...largest.map(({ category, spentCents }) =>
        bullet(CATEGORY_NAMES[category], money(spentCents)),
      ),
      compares &&
        total(
          await spendingOf(asked, { ...focus, period: thisMonth }),
          thisMonth,
        ),
    ],
    link: { to: 'coach' },
  };
}

export const historyAnswers: Answers<'balance' | 'transactions' | 'spending'> =
  {
    async balance({ reader, customerId, account }) {
      const savings = await findSavings(reader, customerId);
      const [available, booked, held] = [
        money(availableCents(account)),
        money(account.balanceCents),
        money(account.heldCents),
      ];
      return {
        lines: [
          {
            en: `You have ${available.en} available.`,
            fr: `Vous disposez de ${available.fr}.`,
          },
          account.heldCents > 0 && {
            en: `Your booked balance is ${booked.en}, of which ${held.en} is held for pending card payments.`,
            fr: `Votre solde comptable est de ${booked.fr}, dont ${held.fr} réservés pour des paiements par carte en attente.`,
          },
          savings && {
            en: `Your savings hold ${money(savings.balanceCents).en}.`,
            fr: `Votre épargne est de ${money(savings.balanceCents).fr}.`,
          },
        ],
        link: { to: 'transactions' },
        chips: ['upcoming', 'budget'],
      };
    },

    transactions,
    spending,
  };
