import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TERMS } from '@galet/contract/terms';
import { usePhoneStep } from '../../hooks/onboarding/usePhoneStep';
import { spacedPhone } from '../../utils/format';
import { CommandButton } from '../common/CommandButton';
import { CodeField } from '../form/CodeField';
import { StepScreen, type StepProps } from './StepScreen';

export function PhoneStep({ applying }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { form, command, resending, submit, resend } = usePhoneStep(applying);
  return (
    <StepScreen
      applying={applying}
      step="phone"
      intro={t('onboarding.phone.intro', {
        phone: spacedPhone(applying.remote.data?.identity?.phone ?? ''),
        minutes: TERMS.smsCodeMinutes,
      })}
      footer={
        <CommandButton
          command={command}
          label={t('common.continue')}
          onPress={submit}
        />
      }
    >
      <CodeField
        control={form.control}
        name="code"
        label={t('onboarding.phone.code')}
        autoFocus
        onComplete={submit}
      />
      <CommandButton
        command={resending}
        label={t('onboarding.phone.resend')}
        variant="quiet"
        onPress={resend}
      />
    </StepScreen>
  );
}
