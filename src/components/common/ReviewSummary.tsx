import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConfirmationRequest } from '@galet/contract/api';
import type { CommandState } from '../../hooks/data/useCommand';
import { Button, type ButtonProps } from './Button';
import { DetailRows } from './DetailRows';
import { Notice } from './Notice';

/** The server's warnings and details, to read before signing. */
export function ReviewSummary({
  request,
}: {
  request: ConfirmationRequest;
}): ReactNode {
  return (
    <>
      {request.warnings.map(({ code, message }) => (
        <Notice key={code} tone="warning" message={message} />
      ))}
      {request.details.length > 0 && <DetailRows rows={request.details} />}
    </>
  );
}

/** Accepts the review, which brings up the passkey. */
export function ReviewButton({
  command,
  variant,
}: Pick<ButtonProps, 'variant'> & { command: CommandState }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t(command.unanswered ? 'common.retry' : 'common.confirm')}
      variant={variant}
      icon={Fingerprint}
      busy={command.busy}
      disabled={command.offline}
      onPress={() => command.review?.accept()}
    />
  );
}
