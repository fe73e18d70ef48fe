import { supportStatusOf } from '../../support/hours';
import { en, fr } from '../../text/words';
import type { Answers } from './answer';

export const helpAnswers: Answers<
  'support' | 'app_problem' | 'greeting' | 'thanks'
> = {
  async support({ reader }) {
    const { nextOpeningAt, closesAt } = await supportStatusOf(reader);
    const opens = nextOpeningAt && new Date(nextOpeningAt);
    const closes = closesAt && new Date(closesAt);
    return {
      lines: [
        closes && {
          en: `Support is open for a chat until ${en.moment(closes)}, Paris time.`,
          fr: `Le service client répond en direct jusqu’au ${fr.moment(closes)}, heure de Paris.`,
        },
        opens && {
          en: `Support is closed, and opens on ${en.moment(opens)}, Paris time. You can leave a message now: you are alerted when they reply.`,
          fr: `Le service client est fermé et rouvre le ${fr.moment(opens)}, heure de Paris. Vous pouvez laisser un message : une alerte vous signalera la réponse.`,
        },
      ],
      link: { to: 'support' },
    };
  },

  app_problem: () => ({
    lines: [
      {
        en: 'Your message reached us, so the service is up. Close the app and open it again, check your connection, and install any update. If the problem stays, tell Support which screen it is on.',
        fr: 'Votre message nous est parvenu : le service fonctionne. Fermez puis rouvrez l’application, vérifiez votre connexion et installez une éventuelle mise à jour. Si le problème persiste, indiquez l’écran concerné au service client.',
      },
    ],
  }),

  greeting: () => ({
    lines: [
      {
        en: 'Hello, I am Galet’s automated assistant. Ask me about your money, your cards or the fees. I can also prepare a transfer, a move to savings, or a change to a card, an option or your plan, for you to confirm.',
        fr: 'Bonjour, je suis l’assistant automatique de Galet. Interrogez-moi sur votre argent, vos cartes ou les frais. Je peux aussi préparer un virement, un mouvement d’épargne ou un changement de carte, d’option ou de formule, à confirmer par vous.',
      },
    ],
    chips: ['balance', 'spending', 'upcoming', 'transfer'],
  }),

  thanks: () => ({
    lines: [
      {
        en: 'I am here whenever you need me.',
        fr: 'Je reste là si vous avez besoin de moi.',
      },
    ],
  }),
};
