import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEmergencyPage } from '../../hooks/recovery/useEmergencyPage';
import type { OnClaimed } from '../../hooks/recovery/useRecoveryClaim';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { HeroCard } from '../common/HeroCard';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ClaimSteps, type Way } from './ClaimSteps';

const WAYS = [
  { way: 'byCode', icon: KeyRound, tone: 'success' },
  { way: 'byIdentity', icon: IdCard, tone: 'violet' },
] as const;

export function RecoveryStart({
  onClaimed,
}: {
  onClaimed: OnClaimed;
}): ReactNode {
  const { t } = useTranslation();
  const { address, open } = useEmergencyPage();
  const [chosen, choose] = useState<Way | null>(null);

  if (chosen) {
    return (
      <ClaimSteps
        way={chosen}
        onClaimed={onClaimed}
        onBack={() => choose(null)}
      />
    );
  }
  return (
    <Screen title={t('recovery.title')}>
      <HeroCard
        icon={LifeBuoy}
        title={t('recovery.heading')}
        message={t('recovery.intro')}
      />
      <RowGroup>
        {WAYS.map(({ way, ...look }) => (
          <ListRow
            key={way}
            {...look}
            title={t(`recovery.${way}.title`)}
            caption={t(`recovery.${way}.caption`)}
            onPress={() => choose(way)}
          />
        ))}
      </RowGroup>
      <Notice
        icon={Siren}
        title={t('recovery.stolenTitle')}
        message={t('recovery.stolenMessage', { address })}
      >
        <Button
          label={t('recovery.openEmergency')}
          variant="secondary"
          compact
          onPress={open}
        />
      </Notice>
    </Screen>
  );
}
