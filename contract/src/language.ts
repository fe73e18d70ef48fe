export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Irish English writes euros and dates as the rest of the euro area expects. */
export const LOCALES: Record<Language, string> = { en: 'en-IE', fr: 'fr-FR' };
