import Smartphone from 'lucide-react-native/icons/smartphone';
import { useSyncExternalStore, type ReactNode } from 'react';
import { controls, type Controls } from '../controls';
import { tapNotification } from '../device/push';
import { Action, Entry, Group, Menu } from './parts';

const PERMISSION = { granted: 'Allowed', denied: 'Denied' };

const MENUS: [keyof Controls, string, Record<string, string>][] = [
  ['network', 'Network', { online: 'Online', offline: 'Airplane mode' }],
  [
    'passkey',
    'Passkey prompt',
    {
      approve: 'Approve',
      cancel: 'Cancel',
      sign_wrongly: 'Sign wrongly',
      browser: 'The browser’s own',
    },
  ],
  ['unlock', 'Screen unlock', { granted: 'Succeeds', denied: 'Fails' }],
  ['camera', 'Camera', PERMISSION],
  ['microphone', 'Microphone', PERMISSION],
  ['wallet', 'Wallet', { available: 'Set up', unavailable: 'None' }],
  ['notifications', 'Notifications', { undecided: 'Not asked', ...PERMISSION }],
];

export function PhoneSettings(): ReactNode {
  const current = useSyncExternalStore(controls.subscribe, controls.get);
  return (
    <Group icon={Smartphone} title="Phone: network, passkey, permissions">
      {MENUS.map(([name, label, options]) => (
        <Menu
          key={name}
          label={label}
          options={options}
          value={current[name]}
          onChange={event => controls.set({ [name]: event.target.value })}
        />
      ))}
      <Action label="Tap a notification" run={tapNotification} />
      <Entry
        label="What the microphone hears"
        wide
        value={current.dictated}
        onChange={event => controls.set({ dictated: event.target.value })}
      />
    </Group>
  );
}
