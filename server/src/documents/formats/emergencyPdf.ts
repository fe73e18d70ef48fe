import type { Readable } from 'node:stream';
import type { EmergencyCode } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import { TERMS } from '@galet/contract/terms';
import type { Words } from '../../text/words';
import { pdfStream } from './pdf/pdfStream';
import { FULL_WIDTH, type Column, type Sheet } from './pdf/Sheet';
import { BODY_TOP, IN_PANEL, letterhead } from './pdf/stationery';
import { COLOURS, INSET, PAGE, TYPE } from './pdf/theme';

const WORDS = {
  title: { en: 'Emergency block', fr: 'Blocage d’urgence' },
  subtitle: {
    en: 'To print, or to give to someone you trust',
    fr: 'À imprimer ou à confier à un proche',
  },
  headline: {
    en: 'Phone lost or stolen?',
    fr: 'Téléphone perdu ou volé\u00a0?',
  },
  lead: {
    en: 'Scan this QR code with any phone, then confirm. It works at any hour, with no account and no app.',
    fr: 'Scannez ce QR code avec n’importe quel téléphone, puis confirmez. Il fonctionne à toute heure, sans compte ni application.',
  },
  address: { en: 'Or open this address', fr: 'Ou ouvrez cette adresse' },
  code: { en: 'and type this code', fr: 'et saisissez ce code' },
} satisfies Record<string, Words>;

const EXPLANATIONS: { heading: Words; text: Words }[] = [
  {
    heading: { en: 'What it does', fr: 'Ce qu’il fait' },
    text: {
      en: 'It blocks all your cards at once and signs you out on every device.',
      fr: 'Il bloque aussitôt toutes vos cartes et vous déconnecte de tous vos appareils.',
    },
  },
  {
    heading: { en: 'Afterwards', fr: 'Ensuite' },
    text: {
      en: `Unblocking a card and making a transfer wait ${TERMS.emergencyHoldHours}\u00a0hours, or until you enter your recovery code in the app.`,
      fr: `Le déblocage des cartes et les virements attendent ${TERMS.emergencyHoldHours}\u00a0heures, ou la saisie de votre code de récupération dans l’application.`,
    },
  },
  {
    heading: { en: 'What it cannot do', fr: 'Ce qu’il ne permet pas' },
    text: {
      en: 'It cannot open your account or move money, and it shows nothing about you.',
      fr: 'Il ne permet ni d’accéder à votre compte ni de déplacer de l’argent, et ne révèle rien sur vous.',
    },
  },
  {
    heading: { en: 'If you lose this page', fr: 'Si vous perdez cette page' },
    text: {
      en: 'Make a new code in the app, under Profile, then Security. This one then stops working.',
      fr: 'Créez un nouveau code dans l’application, sous Profil, puis Sécurité. Celui-ci cesse alors de fonctionner.',
    },
  },
];

const QR: Column = { x: IN_PANEL.x, width: 160 };
const PANEL_HEIGHT = QR.width + 2 * INSET;
const BESIDE_QR: Column = {
  x: PAGE.left + PANEL_HEIGHT,
  width: PAGE.width - PANEL_HEIGHT - INSET,
};
const ROW_PADDING = 14;

function* codePanel(
  sheet: Sheet,
  { code, url, qr }: EmergencyCode,
  language: Language,
  top: number,
): Generator<void> {
  sheet.panel(FULL_WIDTH, top, PANEL_HEIGHT);
  sheet.panel(QR, top + INSET, QR.width, COLOURS.paper);
  sheet.draw(
    { paths: [qr.path], size: qr.size },
    COLOURS.text,
    QR,
    top + INSET,
  );
  yield;
  let y = sheet.write(WORDS.address[language], TYPE.note, BESIDE_QR, top + 52);
  y = sheet.write(url, TYPE.figure, BESIDE_QR, y + 2);
  y = sheet.write(WORDS.code[language], TYPE.note, BESIDE_QR, y + INSET);
  sheet.figure(
    code,
    { ...TYPE.title, colour: COLOURS.primary },
    BESIDE_QR,
    y + 2,
  );
}

function* compose(
  sheet: Sheet,
  code: EmergencyCode,
  language: Language,
): Generator<void> {
  letterhead(sheet, WORDS.title[language], WORDS.subtitle[language]);
  yield;
  let y = sheet.write(
    WORDS.headline[language],
    TYPE.hero,
    FULL_WIDTH,
    BODY_TOP + 8,
  );
  y = sheet.write(WORDS.lead[language], TYPE.lead, FULL_WIDTH, y + 6) + INSET;
  yield;
  yield* codePanel(sheet, code, language, y);
  y += PANEL_HEIGHT + ROW_PADDING;
  for (const { heading, text } of EXPLANATIONS) {
    yield;
    sheet.write(heading[language], TYPE.heading, QR, y + ROW_PADDING);
    y =
      sheet.write(text[language], TYPE.body, BESIDE_QR, y + ROW_PADDING + 1) +
      ROW_PADDING;
    sheet.rule(y, IN_PANEL);
  }
}

export function emergencyPdf(
  code: EmergencyCode,
  language: Language,
): Readable {
  return pdfStream(WORDS.title[language], language, sheet =>
    compose(sheet, code, language),
  );
}
