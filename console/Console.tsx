import type { ReactNode } from 'react';
import { useReconnection } from '../src/hooks/data/useReconnection';
import { useSession } from '../src/hooks/session/useSession';
import { useAddress } from './hooks/useAddress';
import { useUnsentWarning } from './hooks/useUnsentWarning';
import { InvitationPage } from './pages/InvitationPage';
import { SignInPage } from './pages/SignInPage';
import { Workspace } from './pages/Workspace';

export function Console(): ReactNode {
  const { isOpen } = useSession();
  const invitation = useAddress().get('invitation');
  useReconnection();
  useUnsentWarning();

  if (invitation) {
    return <InvitationPage key={invitation} token={invitation} />;
  }
  return isOpen ? <Workspace /> : <SignInPage />;
}
