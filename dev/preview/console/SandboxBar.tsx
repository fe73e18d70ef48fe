import type { ReactNode } from 'react';
import type { StaffRole } from '@galet/contract/api';
import { toast } from '../../../src/utils/toast';
import { chooseBrowserPasskeys, openInvitation, signInAs } from './staff';

const ROLES: StaffRole[] = ['supervisor', 'agent', 'reviewer'];

function explain({ message }: Error): void {
  toast.error(message);
}

export function SandboxBar(): ReactNode {
  return (
    <>
      <strong>Sandbox</strong>
      {ROLES.map(role => (
        <button key={role} onClick={() => signInAs(role).catch(explain)}>
          Demo {role}
        </button>
      ))}
      <button onClick={() => openInvitation().catch(explain)}>
        Open an invitation
      </button>
      <label>
        <input
          type="checkbox"
          onChange={({ target }) => chooseBrowserPasskeys(target.checked)}
        />
        Use this browser’s own passkeys
      </label>
    </>
  );
}
