import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import type {
  CardEvent,
  CardEventAnswer,
  ListedCustomer,
} from '../../sandbox/schemas';
import { sandbox } from '../sandbox';
import { Action, Entry, Group, Menu, minorUnitsOf, type Fields } from './parts';

/** By merchant code. */
const MERCHANTS: Record<string, string> = {
  5411: 'Marché des Lilas',
  5651: 'Maison Lin',
  5812: 'Chez Odette',
  6011: 'Cash machine',
  7011: 'Hôtel du Port',
};
const COUNTRIES: Record<string, string> = { EUR: 'FR', USD: 'US', JPY: 'JP' };
/** The rate source has no yen, so the processor names the euro amount. */
const YEN_PER_EURO_CENT = 1.6;

const NEW_PAYMENTS = { purchase: 'Pay', authorization: 'Authorise only' };
const FOLLOW_UPS = {
  increment: 'Raise the last',
  capture: 'Capture the last',
  reversal: 'Reverse the last',
  refund: 'Refund the last',
};

export function CardEvents({
  cards,
}: Pick<ListedCustomer, 'cards'>): ReactNode {
  const [lastPaymentId, setLastPaymentId] = useState<string>();

  async function send(type: string, fields: Fields): Promise<string> {
    const { currency = 'EUR', mcc = '' } = fields;
    const amount = minorUnitsOf(fields.amount, currency);
    const answer = await sandbox.post<CardEventAnswer>('/card-events', {
      ...fields,
      type: type as CardEvent['type'],
      amount,
      merchant: MERCHANTS[mcc],
      country: COUNTRIES[currency],
      paymentId: type in FOLLOW_UPS ? lastPaymentId : undefined,
      euroCents:
        currency === 'JPY' ? Math.round(amount / YEN_PER_EURO_CENT) : undefined,
    } satisfies Partial<CardEvent>);
    if (!answer.approved) {
      throw new Error(`Declined: ${answer.reason?.replaceAll('_', ' ')}.`);
    }
    setLastPaymentId(answer.paymentId);
    return 'The bank accepted it.';
  }

  return (
    <Group icon={CreditCard} title="Card terminal" open>
      <Menu
        label="Card"
        name="cardId"
        options={Object.fromEntries(
          cards.map(({ id, kind, last4 }) => [id, `•• ${last4}, ${kind}`]),
        )}
      />
      <Menu
        label="Used"
        name="channel"
        options={{
          chip: 'With its chip',
          contactless: 'Contactless',
          online: 'Online',
        }}
      />
      <Entry label="Price" name="amount" defaultValue="24" />
      <Menu
        label="Where"
        name="currency"
        options={{ EUR: 'France, EUR', USD: 'USA, USD', JPY: 'Japan, JPY' }}
      />
      <Menu label="Merchant" name="mcc" options={MERCHANTS} wide />
      {Object.entries({ ...NEW_PAYMENTS, ...FOLLOW_UPS }).map(
        ([type, label]) => (
          <Action
            key={type}
            label={label}
            disabled={type in FOLLOW_UPS && !lastPaymentId}
            run={fields => send(type, fields)}
          />
        ),
      )}
    </Group>
  );
}
