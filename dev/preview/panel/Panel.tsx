import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { controls } from '../controls';
import { CardEvents } from './CardEvents';
import { Clock } from './Clock';
import { Group, RunContext } from './parts';
import { Applicants, Customers } from './People';
import { PhoneSettings } from './PhoneSettings';
import { Transfers } from './Transfers';
import { useWorld, type World } from './useWorld';

/** As in phone.css. */
const MIN_WINDOW_WIDTH = 820;
const TEXTS_SHOWN = 2;

function Groups({ world }: { world: World }): ReactNode {
  const { customerId } = useSyncExternalStore(controls.subscribe, controls.get);
  const customers = world.customers.filter(({ iban }) => iban);
  const applicants = world.customers.filter(one => one.kycStatus === 'pending');
  const customer =
    customers.find(({ id }) => id === customerId) ?? customers.at(-1);

  return (
    <>
      {applicants.length > 0 && <Applicants applicants={applicants} />}
      <Customers customers={customers} customer={customer} />
      <Group icon={MessageSquare} title="Texts sent" open>
        {world.texts.length === 0 && (
          <p>Codes that the bank texts will show here.</p>
        )}
        {world.texts.slice(0, TEXTS_SHOWN).map(({ to, text, sentAt }) => (
          <p key={sentAt + to}>
            <small>To {to}</small>
            {text}
          </p>
        ))}
      </Group>
      <PhoneSettings />
      <Clock now={world.now} customerId={customer?.id} />
      {customer?.iban && <Transfers iban={customer.iban} />}
      {customer && <CardEvents key={customer.id} cards={customer.cards} />}
    </>
  );
}

function OpenPanel(): ReactNode {
  const [world, refresh] = useWorld();
  const [report, setReport] = useState({
    state: 'done',
    text: 'You play the world around the bank.',
  });

  async function run(action: () => Promise<string>): Promise<void> {
    setReport({ state: 'running', text: 'Working…' });
    const result = await action().then(
      text => ({ state: 'done', text }),
      (error: Error) => ({ state: 'failed', text: error.message }),
    );
    await refresh();
    setReport(result);
  }

  return (
    <RunContext value={report.state === 'running' ? null : run}>
      <header>
        <h2>Sandbox</h2>
        <a href="/console" target="_blank">
          Open the staff console
        </a>
      </header>
      <output className={report.state}>{report.text}</output>
      {world && <Groups world={world} />}
    </RunContext>
  );
}

export function Panel(): ReactNode {
  return useWindowDimensions().width >= MIN_WINDOW_WIDTH && <OpenPanel />;
}
