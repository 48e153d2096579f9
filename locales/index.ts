import { createInstance, type i18n } from 'i18next';
import { recordOf } from '@/core/collections';
import { LOCALES, type Locale } from '@/core/locale';
import { en, type Texts } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export const TEXTS: Record<Locale, Texts> = { en, it, fr, es };

export function createTranslator(locale: Locale): i18n {
  const translator = createInstance();
  void translator.init({
    lng: locale,
    fallbackLng: 'en',
    resources: recordOf(LOCALES, (language) => ({ translation: TEXTS[language] })),
    initAsync: false,
    // Texts are only ever shown as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}
