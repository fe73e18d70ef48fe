import { useState } from 'react';
import { object } from 'yup';
import type {
  Invitation,
  List,
  NewStaffMember,
  Reconciliation,
  StaffLogEntry,
  StaffMember,
} from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { useCommand, type Command } from '../../src/hooks/data/useCommand';
import {
  useRemote,
  useRemotePages,
  type Remote,
  type RemotePages,
} from '../../src/hooks/data/useRemote';
import { useAppForm } from '../../src/hooks/form/useAppForm';
import {
  useSubmission,
  type Submission,
} from '../../src/hooks/form/useSubmission';
import { requiredText } from '../../src/utils/validation';
import {
  getMe,
  getReconciliation,
  inviteMember,
  listLog,
  listMembers,
  removeMember,
} from '../services/staff';
import { useWords } from './useWords';

interface Inviting extends Submission<NewStaffMember> {
  /** The latest invitation, whose link can be shown only now. */
  sent: (Invitation & NewStaffMember) | null;
}

const NEW_MEMBER = object({ name: requiredText(TERMS.nameMaxLength) });

export function useMe(): Remote<StaffMember> {
  return useRemote(getMe, {});
}

export function useMembers(): Remote<List<StaffMember>> {
  return useRemote(listMembers, {});
}

export function useMemberRemoval(): Command<'DELETE /staff/members/:id'> {
  const t = useWords();
  return useCommand(removeMember, { success: t('team.removed') });
}

export function useInviting(): Inviting {
  const form = useAppForm<NewStaffMember>({
    schema: NEW_MEMBER,
    defaultValues: { name: '', role: 'agent' },
  });
  const [sent, setSent] = useState<Inviting['sent']>(null);
  const submission = useSubmission(form, inviteMember, {
    request: body => ({ body }),
    onDone(invitation, member) {
      setSent({ ...member, ...invitation });
      form.reset();
    },
  });
  return { ...submission, sent };
}

export function useStaffLog(): RemotePages<StaffLogEntry> {
  return useRemotePages(listLog, {});
}

export function useReconciliation(): Remote<Reconciliation> {
  return useRemote(getReconciliation, {});
}
