import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TERMS } from '@galet/contract/terms';
import { useCountries } from '../../hooks/form/useCountries';
import { useIdentityStep } from '../../hooks/onboarding/useIdentityStep';
import { CommandButton } from '../common/CommandButton';
import { RemoteView } from '../common/RemoteView';
import { PersonFields } from '../form/PersonFields';
import { ResidenceFields } from '../form/ResidenceFields';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { StepScreen, type StepProps } from './StepScreen';

export function IdentityStep({ applying }: StepProps): ReactNode {
  const { t } = useTranslation();
  const remote = useCountries();
  const { form, command, submit } = useIdentityStep(applying);
  const { control } = form;
  return (
    <StepScreen
      applying={applying}
      step="identity"
      intro={t('onboarding.identity.intro', { age: TERMS.minimumAge })}
      footer={
        <CommandButton
          command={command}
          label={t('common.continue')}
          disabled={!remote.data}
          onPress={submit}
        />
      }
    >
      <RemoteView
        remote={remote}
        skeleton={{ blocks: [68, 68, 68, 68], rows: 0 }}
      >
        {countries => (
          <>
            <PersonFields control={control} />
            <SelectField
              control={control}
              name="nationality"
              label={t('identity.nationality')}
              choices={countries}
            />
            <ResidenceFields control={control} countries={countries} />
            <TextField
              control={control}
              name="phone"
              label={t('identity.phone')}
              hint={t('onboarding.identity.phoneHint')}
              inputMode="tel"
              autoComplete="tel"
              onSubmitEditing={() => submit()}
            />
          </>
        )}
      </RemoteView>
    </StepScreen>
  );
}
