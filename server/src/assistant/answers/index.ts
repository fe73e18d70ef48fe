import type { Subject } from '../topics';
import { accountAnswers } from './account';
import { aheadAnswers } from './ahead';
import type { Answers } from './answer';
import { cardAnswers } from './cards';
import { chargeAnswers } from './charges';
import { helpAnswers } from './help';
import { historyAnswers } from './history';
import { moneyInAnswers } from './moneyIn';
import { payingAnswers } from './paying';
import { productAnswers } from './products';
import { transferAnswers } from './transfers';

export const ANSWERS: Answers<Subject> = {
  ...accountAnswers,
  ...aheadAnswers,
  ...cardAnswers,
  ...chargeAnswers,
  ...helpAnswers,
  ...historyAnswers,
  ...moneyInAnswers,
  ...payingAnswers,
  ...productAnswers,
  ...transferAnswers,
};
