import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application, SignedIn } from '@galet/contract/api';
import { isRefusedWith } from '../../api/ApiClient';
import { getApplication } from '../../services/application';
import { draftDiscarded } from '../../store/slices/cache';
import { toast } from '../../utils/toast';
import { useLiveUpdates } from '../data/useLiveUpdates';
import { useRemote, type Remote } from '../data/useRemote';
import { useAppDispatch } from '../data/useStore';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useToken } from '../session/useToken';

export type Step = 'plan' | Application['step'];

export const IDENTITY_DRAFT = 'identity';

const PREVIOUS: Partial<Record<Step, Step>> = {
  identity: 'plan',
  phone: 'identity',
  documents: 'identity',
  consent: 'documents',
  passkey: 'consent',
};

/** The server says where an application stands; the applicant may also step back. */
export interface Applying {
  remote: Remote<Application>;
  /** Undefined until it is known. */
  step: Step | undefined;
  /** The session that came with the passkey. It becomes a customer's on approval. */
  firstSession: (SignedIn & { at: number }) | undefined;
  stepBack: (() => void) | undefined;
  /** Goes on to what is still needed. */
  advance(application: Application): void;
  /** The same, after a step whose answer is not the application. */
  reload(): Promise<void>;
  keepSession(signedIn: SignedIn): void;
  setToken(token: string | null): Promise<void>;
}

export function useApplication(): Applying {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { held, set: setToken } = useToken('draft');
  const remote = useRemote(getApplication, held ? {} : null);
  const [revisited, setRevisited] = useState<Step>();
  const [firstSession, setFirstSession] = useState<Applying['firstSession']>();
  useLiveUpdates(held ? 'draft' : null);

  const isGone = isRefusedWith(401, remote.failure);
  useEffect(() => {
    if (isGone) {
      toast.info(t('onboarding.gone'));
      void setToken(null);
      navigation.goBack();
    }
  }, [isGone, navigation, setToken, t]);

  // What was typed for an application that has ended must not greet the next applicant.
  useEffect(() => {
    if (held === false) {
      dispatch(draftDiscarded(IDENTITY_DRAFT));
    }
  }, [dispatch, held]);

  const step = held === false ? 'plan' : (revisited ?? remote.data?.step);
  const previous = step && !remote.data?.reviewReason && PREVIOUS[step];
  return {
    remote,
    step,
    firstSession,
    stepBack: previous ? () => setRevisited(previous) : undefined,
    advance(application) {
      dispatch(getApplication.replace({}, application));
      setRevisited(undefined);
    },
    async reload() {
      await remote.refresh();
      setRevisited(undefined);
    },
    keepSession: signedIn => setFirstSession({ ...signedIn, at: Date.now() }),
    setToken,
  };
}
