import { anyOf, either, TAKEN } from '../text';

export const PLEASE = either(
  'please, thanks, thank you, thx, cheers, stp, svp, merci',
);

/** Words that carry nothing that an action needs. */
const FILLER =
  anyOf(`${TAKEN}, ${PLEASE}, i, m, d, ll, s, you, me, my, it, its, that, this, the, a, an,
  one, to, too, for, of, on, in, into, onto, at, by, from, out, over, back, up, with, is, be, do,
  make, made, go, ahead, let, lets, can, could, would, will, should, want, need, like, thank, hi,
  hey, hello, ok, okay, yes, yeah, no, nope, nah, sorry, oops, wait, actually, rather, instead,
  just, only, then, so, and, well, um, uh, mean, meant, said, say, change, set, put, some, money,
  amount, account, her, him, them, quick, quickly, real, lol, yo, ta, ty, mate, bro, there, oh,
  er, erm, right, good, morning, afternoon, bye, regards, dear, also, very, many, great, cool,
  alright, going, gonna, help, another, exactly, straight, asap, slt, bjr, cc, coucou, wesh,
  bonsoir, revoir, allo, voila, hein, bah, allez, vas, y, beaucoup, bcp, oups, mince, zut,
  desolee?, aussi, exactement, directement, gentiment, effectue[rz]?, realise[rz]?, procede[rz]?,
  bonne, journee, soiree, mdr, cordialement, kindly, because, as, since, sum, aside, away, bank,
  payment, new, sepa, via, across, ya, start, mind, sending, paying, transferring, standing,
  order, recurring, again, now, eur, je, j, tu, vous, moi, mon, ma, mes, le, la, les, l, un, une,
  de, du, des, au, aux, pour, vers, sur, dans, depuis, en, par, c, ce, cet, cette, something,
  quelque, chose, ca, est, cela, celle, celui, que, qu, il, te, bonjour, salut, oui, ouais, non,
  nan, pardon, plutot, finalement, fait, fais, faites, faire, mets, met, mettez, mettre, veux,
  voudrais, voulais, aimerais, souhaite, peux, pouvez, dire, dit, attends, alors, donc, et, euh,
  bon, ben, juste, seulement, place, argent, sous, somme, montant, compte, lui, vite, disons,
  bancaire, paiement, car, parce, comme, veuillez, nouveau, nouvelle, soit, soient, permanent,
  bien, rapidement`);

const PURPOSE = anyOf(
  'rent, taxi, cinema, cine, pizza, groceries, courses, essence, urgent*, bill, invoice, facture, pocket, birthday, gift, lunch, dinner, loyer, cadeau, anniv*, resto, remboursement',
);
const GRAMMAR =
  anyOf(`his, their, our, your, he, she, we, they, what, who, which, but, about, toward*, using,
  sa, son, ses, leur, notre, elle, qui, dont, mais, avec, suite, concernant`);

/** Whether the word after a name or a figure starts something else, and so is no surname or unit. */
export function isBoundary(word: string): boolean {
  return isFiller(word) || GRAMMAR.test(word) || PURPOSE.test(word);
}

export function isFiller(word: string): boolean {
  return FILLER.test(word);
}

export function unexplained(text: string): string[] {
  return text.split(' ').filter(word => word !== '' && !isFiller(word));
}

export function onlyFillers(text: string): boolean {
  return unexplained(text).length === 0;
}
