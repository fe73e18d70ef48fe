import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '@galet/contract/api';
import { Appear } from '../common/Appear';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';
import { ActivationSheet } from './ActivationSheet';
import { CardFace } from './CardFace';

export function CardInThePost({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const [activating, setActivating] = useState(false);
  return (
    <>
      <Appear>
        <CardFace card={card} />
      </Appear>
      <HeroCard
        icon={Truck}
        title={t('cards.activation.waitTitle')}
        message={t('cards.activation.waitMessage')}
      >
        <Button
          label={t('cards.activation.title')}
          onPress={() => setActivating(true)}
        />
      </HeroCard>
      {activating && (
        <ActivationSheet
          cardId={card.id}
          onClose={() => setActivating(false)}
        />
      )}
    </>
  );
}
