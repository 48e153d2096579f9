export const LOCALES = ['en', 'it', 'fr', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

/** The supported language of a tag such as `it-CH`; English for any other. */
export const toLocale = (tag: string): Locale =>
  LOCALES.find((locale) => locale === tag.toLowerCase().split(/[-_]/)[0]) ?? 'en';
