import { useMemo } from 'react';
import type { PasskeyClient } from '../../device/PasskeyClient';
import { i18n } from '../../i18n';
import { withPrompt } from '../../store/sessionThunks';
import { toast } from '../../utils/toast';
import { useAppDispatch } from '../data/useStore';

function explainFailure(): null {
  toast.error(i18n.t('failure.passkey'));
  return null;
}

/** The phone's passkeys. Null means cancelled, or failed and already explained. */
export function usePasskeys(): PasskeyClient {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      create: options =>
        dispatch(withPrompt(({ passkeys }) => passkeys.create(options))).catch(
          explainFailure,
        ),
      sign: options =>
        dispatch(withPrompt(({ passkeys }) => passkeys.sign(options))).catch(
          explainFailure,
        ),
    }),
    [dispatch],
  );
}
