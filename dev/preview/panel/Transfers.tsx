import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import type { Credit } from '../../sandbox/schemas';
import { sandbox } from '../sandbox';
import { Action, Entry, Group, minorUnitsOf } from './parts';

export function Transfers({ iban }: { iban: string }): ReactNode {
  function order(name: string, label: string, amount?: string): Credit {
    return { iban, name, label, amountCents: minorUnitsOf(amount) };
  }
  return (
    <Group icon={Landmark} title="Other banks" open>
      <Entry label="Salary, in euros" name="salary" defaultValue="2450" />
      <Action
        label="Receive a salary"
        run={async ({ salary }) => {
          await sandbox.post(
            '/credits',
            order('Atelier Nord', 'Salaire', salary),
          );
          return 'The salary has arrived.';
        }}
      />
      <Entry label="Energy bill, in euros" name="bill" defaultValue="64.90" />
      <Action
        label="Announce a debit"
        run={async ({ bill }) => {
          await sandbox.post(
            '/debits',
            order('Énergie Ouest', 'Facture', bill),
          );
          return 'The direct debit is due in three days.';
        }}
      />
    </Group>
  );
}
