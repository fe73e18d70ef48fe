import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Security } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useEmergencyRelease } from '../../hooks/security/useSecurity';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { FormSheet } from '../form/FormSheet';
import { RecoveryCodeField } from './RecoveryCodeField';

function ReleaseSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const release = useEmergencyRelease(onClose);
  const title = t('security.emergencyHold.release');
  return (
    <FormSheet
      title={title}
      onClose={onClose}
      submission={release}
      submitLabel={title}
    >
      <RecoveryCodeField submission={release} />
    </FormSheet>
  );
}

export function Holds({ security }: { security: Security }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [releasing, setReleasing] = useState(false);
  const { emergencyHoldUntil, recoveryHoldUntil, recoveryCodeSetAt } = security;
  return (
    <>
      {emergencyHoldUntil !== null && (
        <Notice
          tone="danger"
          title={t('security.emergencyHold.title')}
          message={t('security.emergencyHold.message', {
            until: format.instant(emergencyHoldUntil),
          })}
        >
          {recoveryCodeSetAt !== null && (
            <Button
              label={t('security.emergencyHold.release')}
              compact
              onPress={() => setReleasing(true)}
            />
          )}
        </Notice>
      )}
      {recoveryHoldUntil !== null && (
        <Notice
          tone="warning"
          title={t('security.recoveryHold.title')}
          message={t('security.recoveryHold.message', {
            until: format.instant(recoveryHoldUntil),
          })}
        />
      )}
      {releasing && <ReleaseSheet onClose={() => setReleasing(false)} />}
    </>
  );
}
