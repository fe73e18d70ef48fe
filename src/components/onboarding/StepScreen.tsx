import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import type { Applying } from '../../hooks/onboarding/useApplication';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

const NUMBERS = {
  plan: 1,
  identity: 2,
  phone: 2,
  documents: 3,
  consent: 4,
  passkey: 5,
  deposit: 6,
};
const TOTAL = NUMBERS.deposit;

export interface StepProps {
  applying: Applying;
}

interface Props extends StepProps {
  step: keyof typeof NUMBERS;
  intro?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({
  applying,
  step,
  intro,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const title = t(`onboarding.${step}.title`);
  const progress = t('onboarding.step', {
    number: NUMBERS[step],
    total: TOTAL,
  });
  useAnnouncement(`${progress}. ${title}`);

  return (
    <Screen
      title={title}
      onBack={applying.stepBack}
      footer={footer}
      header={
        <>
          <Text variant="label" color="primary">
            {progress}
          </Text>
          <ProgressBar label={progress} share={NUMBERS[step] / TOTAL} thin />
        </>
      }
    >
      {intro ? <Text color="secondary">{intro}</Text> : null}
      {children}
    </Screen>
  );
}
