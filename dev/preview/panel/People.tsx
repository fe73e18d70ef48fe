import IdCard from 'lucide-react-native/icons/id-card';
import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment, type ReactNode } from 'react';
import type { Decision } from '@galet/contract/api';
import { PLAN_NAMES } from '@galet/contract/plans';
import type { ListedCustomer } from '../../sandbox/schemas';
import { controls } from '../controls';
import { launchAppAs } from '../phone';
import { sandbox } from '../sandbox';
import { Action, Group, Menu } from './parts';

interface Props {
  customers: ListedCustomer[];
  customer: ListedCustomer | undefined;
}

export function Customers({ customers, customer }: Props): ReactNode {
  return (
    <Group icon={UserRound} title="Customer" open>
      {customer ? (
        <>
          <Menu
            label="Who holds the phone"
            value={customer.id}
            options={Object.fromEntries(
              customers.map(({ id, name, plan }) => [
                id,
                `${name} · ${PLAN_NAMES[plan]}`,
              ]),
            )}
            onChange={event => controls.set({ customerId: event.target.value })}
          />
          <Action
            label="Sign in as them"
            primary
            run={async () => {
              await launchAppAs(customer.id);
              return `Signed in as ${customer.name}.`;
            }}
          />
        </>
      ) : (
        <p>No customer yet. Open an account on the phone.</p>
      )}
    </Group>
  );
}

const DECISIONS: Record<string, Decision> = {
  Approve: { outcome: 'approve' },
  'Ask for new photos': { outcome: 'ask_again', reason: 'unreadable' },
  Refuse: { outcome: 'refuse' },
};

export function Applicants({
  applicants,
}: {
  applicants: ListedCustomer[];
}): ReactNode {
  return (
    <Group icon={IdCard} title="Waiting for review" open>
      {applicants.map(({ id, name }) => (
        <Fragment key={id}>
          <p>{name}</p>
          {Object.entries(DECISIONS).map(([label, decision]) => (
            <Action
              key={label}
              label={label}
              run={async () => {
                await sandbox.post(`/reviews/${id}/decision`, decision);
                controls.set({ customerId: id });
                return `Answered ${name}.`;
              }}
            />
          ))}
        </Fragment>
      ))}
    </Group>
  );
}
