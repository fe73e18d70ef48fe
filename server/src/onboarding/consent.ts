import type { Consent } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';

/** Stored with each agreement. Any change to the text below needs a new version. */
export const CONSENT_VERSION = '2027-01';

const SECTIONS: Record<Language, Consent['sections']> = {
  en: [
    {
      title: 'Your account',
      text: 'You ask Galet to open a euro current account in your name, for your own use. It has no overdraft. Your plan’s fee is charged on the 1st of each month, and the opening month is free. You can close the account at any time, at no cost.',
    },
    {
      title: 'Your identity',
      text: 'You confirm that your details are true and that the documents are yours. A member of our team compares your ID photo with your selfie. Both are stored encrypted.',
    },
    {
      title: 'Your data',
      text: `We use your data to run your account, and share it with our partner bank to make your payments. We do not sell it or track you. You can download it at any time. Once the account is closed you can have it deleted; the law makes us keep your identity and history for ${TERMS.retentionYears} years.`,
    },
  ],
  fr: [
    {
      title: 'Votre compte',
      text: 'Vous demandez à Galet d’ouvrir un compte courant en euros à votre nom, pour votre usage personnel. Il est sans découvert. La cotisation est prélevée le 1er de chaque mois, et le mois d’ouverture est offert. Vous pouvez clôturer le compte à tout moment, sans frais.',
    },
    {
      title: 'Votre identité',
      text: 'Vous confirmez que vos informations sont exactes et que les documents sont les vôtres. Un membre de notre équipe compare votre pièce d’identité à votre selfie. Les deux sont conservés chiffrés.',
    },
    {
      title: 'Vos données',
      text: `Vos données servent à tenir votre compte, et sont transmises à notre banque partenaire pour exécuter vos paiements. Elles ne sont ni vendues ni utilisées pour vous pister. Vous pouvez les télécharger à tout moment, et les faire supprimer après la clôture ; la loi nous impose de garder votre identité et votre historique pendant ${TERMS.retentionYears} ans.`,
    },
  ],
};

export function consentText(language: Language): Consent {
  return { version: CONSENT_VERSION, sections: SECTIONS[language] };
}
