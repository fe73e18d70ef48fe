import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PLAN_CODES, PLAN_NAMES, type PlanCode } from '@galet/contract/plans';
import { useTierStep } from '../../hooks/onboarding/useTierStep';
import { colors, radii, sizes } from '../../theme/tokens';
import { CommandButton } from '../common/CommandButton';
import { Column } from '../common/Layout';
import { TierCard } from '../common/TierCard';
import { Touchable } from '../common/Touchable';
import { StepScreen, type StepProps } from './StepScreen';

export function TierStep({
  applying,
  wanted,
}: StepProps & { wanted?: PlanCode }): ReactNode {
  const { t } = useTranslation();
  const { plan, command, choose, submit } = useTierStep(applying, wanted);
  return (
    <StepScreen
      applying={applying}
      step="plan"
      intro={t('onboarding.plan.intro')}
      footer={
        <CommandButton
          command={command}
          label={t('onboarding.plan.continue', { plan: PLAN_NAMES[plan] })}
          onPress={submit}
        />
      }
    >
      <Column
        gap="lg"
        role="radiogroup"
        aria-label={t('onboarding.plan.title')}
      >
        {PLAN_CODES.map(code => {
          const Tick = code === plan ? CircleCheck : Circle;
          return (
            <Touchable
              key={code}
              role="radio"
              aria-checked={code === plan}
              style={[styles.choice, code === plan && styles.chosen]}
              onPress={() => choose(code)}
            >
              <TierCard
                plan={code}
                leading={<Tick color={colors.onDark} size={sizes.iconLarge} />}
              />
            </Touchable>
          );
        })}
      </Column>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  choice: { borderRadius: radii.xl },
  chosen: {
    boxShadow: `0 0 0 3px ${colors.page}, 0 0 0 5px ${colors.primary}`,
  },
});
