import type { ReactNode } from 'react';
import type { Failure } from '@galet/contract/api';
import { useOpenLink } from '../../hooks/navigation/useOpenLink';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Why a payment moved no money, with its fix one tap away. */
export function FailureNotice({ failure }: { failure: Failure }): ReactNode {
  const openLink = useOpenLink();
  const { reason, title, message, fix } = failure;
  const wasGivenBack = reason === 'reversed' || reason === 'expired';
  return (
    <Notice
      tone={wasGivenBack ? 'primary' : 'danger'}
      title={title}
      message={message}
    >
      {fix && (
        <Button label={fix.label} compact onPress={() => openLink(fix.link)} />
      )}
    </Notice>
  );
}
