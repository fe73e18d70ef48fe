import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TERMS } from '@galet/contract/terms';
import { useFormat } from '../../hooks/common/useFormat';
import type { CodeMaking } from '../../hooks/security/useSafetyCodes';
import { useSecurity } from '../../hooks/security/useSecurity';
import { CommandButton } from '../common/CommandButton';
import { HeroCard } from '../common/HeroCard';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { SAFETY_CODES, type SafetyCode } from './safetyCodes';

interface Props {
  kind: SafetyCode;
  making: CodeMaking<unknown>;
}

/** Says what a code is for, and what making another does to the last. */
export function CodeOffer({ kind, making }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const setAt = useSecurity().data?.[`${kind}SetAt`];
  const { icon, tone } = SAFETY_CODES[kind];
  return (
    <Screen
      title={t(`security.${kind}.title`)}
      footer={
        <CommandButton
          command={making}
          label={t(setAt ? 'security.code.replace' : 'security.code.create')}
          icon={Fingerprint}
          onPress={making.make}
        />
      }
    >
      <HeroCard
        icon={icon}
        tone={tone}
        title={t(`security.${kind}.purpose`)}
        message={t(`security.${kind}.use`)}
      />
      {setAt ? (
        <Notice
          tone="warning"
          message={t('security.code.replaces', {
            since: format.instant(setAt),
          })}
        />
      ) : null}
      <Notice
        message={t(`security.${kind}.limits`, {
          hours: TERMS.emergencyHoldHours,
        })}
      />
    </Screen>
  );
}
