import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdentityPhotos } from '../../hooks/onboarding/useIdentityPhotos';
import { Button } from '../common/Button';
import { CommandButton } from '../common/CommandButton';
import { PhotoSlots } from './PhotoSlots';
import { StepScreen, type StepProps } from './StepScreen';

export function DocumentsStep({ applying }: StepProps): ReactNode {
  const { t } = useTranslation();
  const capture = useIdentityPhotos('draft');
  const { step, reviewReason } = applying.remote.data ?? {};

  async function send(): Promise<void> {
    if (await capture.send()) {
      await applying.reload();
    }
  }

  return (
    <StepScreen
      applying={applying}
      step="documents"
      intro={t('onboarding.documents.intro')}
      footer={
        <>
          <CommandButton
            command={capture.upload}
            label={t('photos.send')}
            busy={capture.ready && applying.remote.fetching}
            disabled={!capture.ready}
            onPress={send}
          />
          {step !== 'documents' && (
            <Button
              label={t('onboarding.documents.keep')}
              variant="quiet"
              onPress={applying.reload}
            />
          )}
        </>
      }
    >
      <PhotoSlots capture={capture} reviewReason={reviewReason} />
    </StepScreen>
  );
}
