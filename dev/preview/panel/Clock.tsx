import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import moment from 'moment';
import type { ReactNode } from 'react';
import { createFormat } from '../../../src/utils/format';
import { browserDevice } from '../device';
import { launchAppAs } from '../phone';
import { sandbox } from '../sandbox';
import { Action, Group } from './parts';

const UNITS = ['hour', 'day', 'week', 'month'] as const;
const format = createFormat('en');

interface Props {
  now: string;
  customerId: string | undefined;
}

export function Clock({ now, customerId }: Props): ReactNode {
  async function advance(unit: (typeof UNITS)[number]): Promise<string> {
    const wasSignedIn = await browserDevice.keychain.read('session');
    const clock = await sandbox.get<{ now: string }>('/clock');
    const later = moment(clock.now).add(1, unit).toISOString();
    await sandbox.post('/clock', { now: later });
    // The jump has expired the session.
    if (wasSignedIn && customerId) {
      await launchAppAs(customerId);
    }
    return `It is now ${format.instant(later)} in Paris.`;
  }

  return (
    <Group icon={CalendarClock} title={`Clock · ${format.instant(now)}`}>
      {UNITS.map(unit => (
        <Action key={unit} label={`+ 1 ${unit}`} run={() => advance(unit)} />
      ))}
    </Group>
  );
}
