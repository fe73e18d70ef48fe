import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** For someone who mistyped their details, or has found their recovery code since. */
export function StartAgain({ onConfirm }: { onConfirm(): void }): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(false);
  const label = t('recovery.startAgain');
  return (
    <>
      <Button label={label} variant="quiet" onPress={() => setAsked(true)} />
      {asked && (
        <ConfirmSheet
          title={label}
          message={t('recovery.startAgainMessage')}
          confirmLabel={label}
          destructive
          onConfirm={onConfirm}
          onClose={() => setAsked(false)}
        />
      )}
    </>
  );
}
