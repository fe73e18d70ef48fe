import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outbox } from '../../hooks/chat/useOutbox';
import type { Written } from '../../utils/chat';
import { HeroCard } from '../common/HeroCard';
import { Section } from '../common/Section';
import { Suggestions } from './Suggestions';

const EXAMPLES = [
  'balance',
  'block',
  'spending',
  'declined',
  'transfer',
  'upcoming',
  'abroad',
] as const;

export function AssistantWelcome({
  outbox,
}: {
  outbox: Outbox<Written>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <HeroCard
        icon={Sparkles}
        tone="violet"
        title={t('assistant.welcome.title')}
        message={t('assistant.welcome.message')}
      />
      <Section title={t('assistant.welcome.try')}>
        <Suggestions
          texts={EXAMPLES.map(name => t(`assistant.examples.${name}`))}
          outbox={outbox}
        />
      </Section>
    </>
  );
}
