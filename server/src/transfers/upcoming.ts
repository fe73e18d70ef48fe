import type { Upcoming } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { Reader } from '../bank';
import { upcomingDebitsOf } from '../debits/list';
import { nextFeeOf } from '../plans/overview';
import { dayOf } from '../time/paris';
import { scheduledTransfersOf } from './orders';
import { presentTransfer } from './present';

export async function upcomingOf(
  reader: Reader,
  customerId: string,
  language: Language,
): Promise<Upcoming> {
  const [transfers, debits, planFee] = await Promise.all([
    scheduledTransfersOf(reader, customerId),
    upcomingDebitsOf(reader, customerId, language),
    nextFeeOf(reader, customerId),
  ]);
  return {
    today: dayOf(reader.now),
    transfers: transfers.map(transfer =>
      presentTransfer(transfer, reader.now, language),
    ),
    debits,
    planFee,
  };
}
