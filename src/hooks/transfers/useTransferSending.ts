import { useCallback, useEffect, useRef } from 'react';
import type { Transfer } from '@galet/contract/api';
import {
  askForVerdict,
  forgetTransferKey,
  keepTransferKey,
} from '../../services/transferInDoubt';
import { sendTransfer } from '../../services/transfers';
import { useAppDispatch } from '../data/useStore';
import type { AppForm } from '../form/useAppForm';
import { useSubmission, type Submission } from '../form/useSubmission';
import { useSession } from '../session/useSession';
import { requestOf, type TransferValues } from './useTransferForm';

/** A signed transfer that ends with anything but its answer is left to the server's verdict. */
export function useTransferSending(
  form: AppForm<TransferValues>,
  onSent: (transfer: Transfer) => void,
): Submission<TransferValues> {
  const dispatch = useAppDispatch();
  const { userId } = useSession();
  const inDoubt = useRef(false);

  const sending = useSubmission(form, sendTransfer, {
    request: values => ({ body: requestOf(values) }),
    reviewIn: 'screen',
    showsUnanswered: true,
    // The verdict takes the form's place, so a late refusal needs a toast.
    onRefusal: refusal => !inDoubt.current && form.showRefusal(refusal),
    beforeSigned(key) {
      inDoubt.current = true;
      return keepTransferKey(userId, key);
    },
    async onDone(transfer) {
      if (inDoubt.current) {
        inDoubt.current = false;
        onSent(transfer);
        await forgetTransferKey(userId);
      }
    },
  });

  const settle = useCallback(() => {
    if (inDoubt.current) {
      inDoubt.current = false;
      dispatch(askForVerdict());
    }
  }, [dispatch]);
  useEffect(() => settle, [settle]);

  return { ...sending, submit: () => sending.submit().then(settle) };
}
