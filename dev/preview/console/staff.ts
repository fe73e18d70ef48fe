import type { Invitation, SignedIn, StaffRole } from '@galet/contract/api';
import { browserPasskeys } from '../../../console/web/browserPasskeys';
import { tabSecrets } from '../../../console/web/tabSecrets';
import type { PasskeyClient } from '../../../src/device/PasskeyClient';
import { createSandboxPasskeyClient } from '../../client/sandboxPasskeyClient';
import { sandbox } from '../sandbox';

const HOLDER_KEY = 'sandbox.staffId';

const softwarePasskeys = createSandboxPasskeyClient(location.origin, () => ({
  answer: 'approve',
  userId: localStorage.getItem(HOLDER_KEY) ?? undefined,
}));

let chosen = softwarePasskeys;

export function chooseBrowserPasskeys(wanted: boolean): void {
  chosen = wanted ? browserPasskeys : softwarePasskeys;
}

export const staffPasskeys: PasskeyClient = {
  create(options) {
    // Whoever makes a passkey at this desk is the next to sign in at it.
    localStorage.removeItem(HOLDER_KEY);
    return chosen.create(options);
  },
  sign: options => chosen.sign(options),
};

/** Leaves a session in the tab as a sign-in would, and starts the console again. */
export async function signInAs(role: StaffRole): Promise<void> {
  const { token, userId } = await sandbox.post<SignedIn>('/staff', { role });
  localStorage.setItem(HOLDER_KEY, userId);
  await tabSecrets.write('session', token);
  location.assign(location.pathname);
}

export async function openInvitation(): Promise<void> {
  const { url } = await sandbox.post<Invitation>('/staff/invitation', {
    role: 'agent',
    name: 'Yanis Perrin',
  });
  location.assign(url);
}
