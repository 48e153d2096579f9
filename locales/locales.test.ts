import { LOCALES } from '@/core/locale';
import { createTranslator, TEXTS } from '.';
import permissions from './permissions.json';

function flattenTexts(texts, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const listKeys = (texts) =>
  flattenTexts(texts)
    .map(([key]) => key)
    .sort();

/** Maps each key to its placeholders. A singular form may spell its count out, so `count` is ignored there. */
function collectPlaceholders(texts) {
  const entries = flattenTexts(texts).map(([key, text]) => {
    const placeholders = new Set(text.match(/{{.*?}}/g));
    if (key.endsWith('_one')) placeholders.delete('{{count}}');
    return [key, placeholders];
  });
  return Object.fromEntries(entries);
}

describe.each(['it', 'fr', 'es'])('the %s locale', (locale) => {
  test('has the same keys as English', () => {
    expect(listKeys(TEXTS[locale])).toEqual(listKeys(TEXTS.en));
  });

  test('has the same placeholders as English', () => {
    expect(collectPlaceholders(TEXTS[locale])).toEqual(collectPlaceholders(TEXTS.en));
  });

  test('has the same permission texts as English', () => {
    expect(listKeys(permissions[locale])).toEqual(listKeys(permissions.en));
  });
});

test.each(LOCALES)('every plural in %s has its own text for each count', (locale) => {
  const translator = createTranslator(locale);
  const pluralKeys = listKeys(TEXTS[locale]).flatMap((key) => /^(.+)_(one|other)$/.exec(key)?.[1] ?? []);
  const incompleteKeys = pluralKeys.filter((key) =>
    [0, 1, 2, 20_000].some((count) => !translator.exists(key, { count, fallbackLng: [] })),
  );
  expect(incompleteKeys).toEqual([]);
});

test.each(LOCALES)('no text in %s is blank', (locale) => {
  expect(flattenTexts(TEXTS[locale]).filter(([, text]) => text.trim() === '')).toEqual([]);
});
