import { useEffect, useState, useTransition } from 'react';
import type { StaffMember } from '@galet/contract/api';
import { isRefusedWith } from '../../src/api/ApiClient';
import { useCommand } from '../../src/hooks/data/useCommand';
import { useRemote, type Remote } from '../../src/hooks/data/useRemote';
import { useAppDispatch } from '../../src/hooks/data/useStore';
import { usePasskeys } from '../../src/hooks/session/usePasskeys';
import { useToken } from '../../src/hooks/session/useToken';
import { saveFirstPasskey } from '../../src/services/application';
import { getInvitee, startStaffPasskey } from '../services/staff';
import { beginStaffSession } from '../store/session';

interface Invited {
  invitee: Remote<StaffMember>;
  /** It was used, withdrawn or left too long. */
  spent: boolean;
  busy: boolean;
  accept(): void;
  /** Takes the token out of the tab and of its history. */
  leave(): Promise<void>;
}

export function useInvitation(token: string): Invited {
  const dispatch = useAppDispatch();
  const passkeys = usePasskeys();
  const { set: keepToken } = useToken('draft');
  const [kept, setKept] = useState(false);
  const [busy, whileBusy] = useTransition();
  const invitee = useRemote(getInvitee, kept ? {} : null);
  const start = useCommand(startStaffPasskey);
  const register = useCommand(saveFirstPasskey);

  useEffect(() => {
    void keepToken(token).then(() => setKept(true));
  }, [keepToken, token]);

  function leave(): Promise<void> {
    location.replace('#');
    return keepToken(null);
  }

  async function makePasskey(): Promise<void> {
    const options = await start.run({});
    const body =
      options.status === 'done' && (await passkeys.create(options.data));
    const outcome = body && (await register.run({ body }));
    if (outcome && outcome.status === 'done') {
      setKept(false);
      await dispatch(beginStaffSession(outcome.data));
      await leave();
    }
  }

  return {
    invitee,
    spent: isRefusedWith(401, invitee.failure),
    busy,
    accept: () => whileBusy(makePasskey),
    leave,
  };
}
