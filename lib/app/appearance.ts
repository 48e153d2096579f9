import type { i18n } from 'i18next';
import { Uniwind } from 'uniwind';
import type { StoreApi } from 'zustand/vanilla';
import type { Preferences } from './preferences';

/** Applies the chosen theme and language, now and whenever they change. */
export function followAppearance(preferences: StoreApi<Preferences>, translator: i18n): void {
  function apply({ theme, locale }: Preferences, before?: Preferences) {
    if (theme !== before?.theme) Uniwind.setTheme(theme);
    if (locale !== translator.language) void translator.changeLanguage(locale);
  }
  apply(preferences.getState());
  preferences.subscribe(apply);
}
