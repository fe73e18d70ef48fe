import Headset from 'lucide-react-native/icons/headset';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SupportStatus } from '@galet/contract/api';
import { HeroCard } from '../common/HeroCard';
import { Section } from '../common/Section';
import { OpeningHours } from './OpeningHours';

export function SupportWelcome({ open, hours }: SupportStatus): ReactNode {
  const { t } = useTranslation();
  const state = open ? 'open' : 'closed';
  return (
    <>
      <HeroCard
        icon={open ? Headset : Mail}
        title={t(`support.welcome.${state}.title`)}
        message={t(`support.welcome.${state}.message`)}
      />
      <Section title={t('support.hours')}>
        <OpeningHours hours={hours} />
      </Section>
    </>
  );
}
