import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TERMS } from '@galet/contract/terms';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import type { Submission } from '../../hooks/form/useSubmission';
import type { PhoneProof } from '../../hooks/security/usePhoneProof';
import { CommandButton } from '../common/CommandButton';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { CodeField } from '../form/CodeField';
import { TextField } from '../form/TextField';

interface NumberProps {
  proof: PhoneProof;
  title: string;
  label: string;
  onBack?(): void;
  /** Above the field. */
  children: ReactNode;
}

export function NumberStep({
  proof,
  label,
  children,
  ...screen
}: NumberProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      {...screen}
      footer={
        <CommandButton
          command={proof.command}
          label={t('contact.textMe')}
          onPress={proof.submit}
        />
      }
    >
      {children}
      <TextField
        control={proof.form.control}
        name="phone"
        label={label}
        hint={t('contact.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={proof.submit}
      />
    </Screen>
  );
}

interface CodeProps<Values extends { code: string }> {
  proof: PhoneProof;
  submission: Submission<Values>;
  submitLabel: string;
  /** The fields sent with the code. */
  children?: ReactNode;
}

export function TextedCodeStep<Values extends { code: string }>({
  proof,
  submission,
  submitLabel,
  children,
}: CodeProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { form, command, submit } = submission;
  const intro = t('onboarding.phone.intro', {
    phone: proof.textedTo,
    minutes: TERMS.smsCodeMinutes,
  });
  useAnnouncement(intro);
  const name = 'code' as Path<Values>;
  return (
    <Screen
      title={t('onboarding.phone.title')}
      onBack={proof.changeNumber}
      footer={
        <CommandButton command={command} label={submitLabel} onPress={submit} />
      }
    >
      <Text color="secondary">{intro}</Text>
      <CodeField
        control={form.control}
        name={name}
        label={t('onboarding.phone.code')}
        autoFocus
      />
      {children}
      <CommandButton
        command={proof.command}
        label={t('onboarding.phone.resend')}
        variant="quiet"
        onPress={() => {
          form.resetField(name);
          void proof.submit();
        }}
      />
    </Screen>
  );
}
