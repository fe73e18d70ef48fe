import Coins from 'lucide-react-native/icons/coins';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useOptionSwitch } from '../../hooks/plans/usePlan';
import { ListRow } from '../common/ListRow';
import { ReviewSheet } from '../common/ReviewSheet';
import { SwitchRow } from '../common/SwitchRow';

const LOOKS = {
  insurance: { icon: Umbrella, tone: 'indigo' },
  assistance: { icon: LifeBuoy, tone: 'orange' },
  round_up: { icon: Coins, tone: 'teal' },
} as const;

interface Props {
  option: Option;
  hasSavings: boolean;
}

export function OptionSwitch({ option, hasSavings }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const change = useOptionSwitch();
  const { code, monthlyFeeCents } = option;
  const row = { ...LOOKS[code], title: t(`plan.options.${code}.title`) };
  if (option.included) {
    return <ListRow {...row} caption={t('plan.included')} />;
  }
  if (code === 'round_up' && !hasSavings) {
    return (
      <ListRow
        {...row}
        caption={t('plan.needsSavings')}
        onPress={() => navigation.navigate('Savings')}
      />
    );
  }
  return (
    <>
      <SwitchRow
        {...row}
        caption={
          monthlyFeeCents > 0
            ? t('plan.addOnPrice', { amount: format.euros(monthlyFeeCents) })
            : t('plan.free')
        }
        value={option.active}
        busy={change.busy}
        disabled={change.offline}
        onChange={active => change.run({ params: { code }, body: { active } })}
      />
      <ReviewSheet command={change} />
    </>
  );
}
