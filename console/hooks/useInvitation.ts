import { useEffect, useState } from 'react';
import type { StaffMember } from '@galet/contract/api';
import { isRefusedWith } from '../../src/api/ApiClient';
import { useCommand } from '../../src/hooks/data/useCommand';
import { useRemote, type Remote } from '../../src/hooks/data/useRemote';
import { useAppDispatch } from '../../src/hooks/data/useStore';
import {
  usePasskeyCreation,
  type PasskeyCreation,
} from '../../src/hooks/session/usePasskeyCreation';
import { useToken } from '../../src/hooks/session/useToken';
import { saveFirstPasskey } from '../../src/services/application';
import { getInvitee, startStaffPasskey } from '../services/staff';
import { beginStaffSession } from '../store/session';

interface Invited {
  invitee: Remote<StaffMember>;
  /** It was used, withdrawn or left too long. */
  spent: boolean;
  passkey: PasskeyCreation;
  /** Takes the token out of the tab and of its history. */
  leave(): Promise<void>;
}

export function useInvitation(token: string): Invited {
  const dispatch = useAppDispatch();
  const { set: keepToken } = useToken('draft');
  const [kept, setKept] = useState(false);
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

  const passkey = usePasskeyCreation(start, async body => {
    const outcome = await register.run({ body });
    if (outcome.status === 'done') {
      setKept(false);
      await dispatch(beginStaffSession(outcome.data));
      await leave();
    }
  });

  return {
    invitee,
    spent: isRefusedWith(401, invitee.failure),
    passkey,
    leave,
  };
}
