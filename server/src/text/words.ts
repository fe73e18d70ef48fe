import { formatEuros, formatPercent } from '@galet/contract/format';
import { LOCALES, type Language } from '@galet/contract/language';
import { dayOf, inParis } from '../time/paris';

/** One text in every language. */
export type Words = Record<Language, string>;

export interface Speaker {
  euros(cents: number): string;
  percent(bps: number): string;
  /** 8 January */
  day(day: string): string;
  /** 8 January 2027 */
  fullDay(day: string): string;
  /** January 2027 */
  month(month: string): string;
  /** 8 January at 14:30, in Paris. */
  moment(instant: Date): string;
}

function speaker(language: Language): Speaker {
  const calendar = (
    options: Intl.DateTimeFormatOptions,
  ): ((day: string) => string) => {
    const format = new Intl.DateTimeFormat(LOCALES[language], {
      ...options,
      month: 'long',
      timeZone: 'UTC',
    });
    return day => {
      const text = format.format(new Date(day));
      return language === 'fr' ? text.replace(/^1 /, '1er ') : text;
    };
  };
  const day = calendar({ day: 'numeric' });
  return {
    euros: cents => formatEuros(cents, language),
    percent: bps => formatPercent(bps, language),
    day,
    fullDay: calendar({ day: 'numeric', year: 'numeric' }),
    month: calendar({ year: 'numeric' }),
    moment: instant =>
      `${day(dayOf(instant))} ${{ en: 'at', fr: 'à' }[language]} ${inParis(instant).toFormat('HH:mm')}`,
  };
}

export const en = speaker('en');
export const fr = speaker('fr');
export const speak: Record<Language, Speaker> = { en, fr };

/** A figure or a name, written the way of each language. */
export function inEach(
  write: (say: Speaker, language: Language) => string,
): Words {
  return { en: write(en, 'en'), fr: write(fr, 'fr') };
}
