import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Nfc from 'lucide-react-native/icons/nfc';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '@galet/contract/api';
import { useCardChange } from '../../hooks/cards/useCards';
import { SwitchRow } from '../common/SwitchRow';

const USE_LOOKS = {
  online: { icon: ShoppingCart, tone: 'violet' },
  contactless: { icon: Nfc, tone: 'teal' },
  abroad: { icon: Globe, tone: 'sky' },
} as const;

export function BlockSwitch({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const blocked = card.status === 'blocked';
  const change = useCardChange({
    success: t(blocked ? 'cards.block.undone' : 'cards.block.done'),
  });
  return (
    <SwitchRow
      icon={Lock}
      title={t('cards.block.title')}
      caption={t(blocked ? 'cards.block.on' : 'cards.block.off')}
      value={blocked}
      busy={change.busy}
      disabled={change.offline}
      onChange={on =>
        change.run({
          params: { id: card.id },
          body: { status: on ? 'blocked' : 'active' },
        })
      }
    />
  );
}

export function UseSwitch({
  card,
  use,
}: {
  card: Card;
  use: keyof typeof USE_LOOKS;
}): ReactNode {
  const { t } = useTranslation();
  const name = t(`cards.uses.${use}.title`);
  const change = useCardChange({
    success: t(card[use] ? 'cards.uses.turnedOff' : 'cards.uses.turnedOn', {
      name,
    }),
  });
  return (
    <SwitchRow
      {...USE_LOOKS[use]}
      title={name}
      caption={t(`cards.uses.${use}.caption`)}
      value={card[use]}
      busy={change.busy}
      disabled={change.offline}
      onChange={on =>
        change.run({ params: { id: card.id }, body: { [use]: on } })
      }
    />
  );
}
