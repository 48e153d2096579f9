import { CATEGORIES, type Category, type ExpenseFields } from '@/core/model/expense';
import { foldText } from '@/core/text';
import { CATEGORY_KEYWORDS, CATEGORY_PHRASES } from './categoryKeywords';

/** Only the newest expenses are indexed, so the cost is independent of the group's size. */
const HISTORY_LIMIT = 500;
/** Shorter words are mostly articles and prepositions. */
const MIN_LEADING_WORD_LENGTH = 4;

const CATEGORY_BY_KEYWORD = new Map(
  CATEGORIES.flatMap((category) =>
    Object.values(CATEGORY_KEYWORDS[category] ?? {})
      .flatMap((keywords) => keywords.split(' '))
      .map((keyword) => [keyword, category] as const),
  ),
);

/** The category that a group last used for each normalised title, and for each title's first word. */
export interface CategoryHistory {
  byTitle: ReadonlyMap<string, Category>;
  byLeadingWord: ReadonlyMap<string, Category>;
}

const splitWords = (title: string): string[] =>
  foldText(title)
    .split(/[\s\d.,;:!?'"()&+/-]+/)
    .filter((word) => word !== '');

/** Indexes `expenses`, given newest first. `other` is the default category, so it is not treated as a choice. */
export function buildCategoryHistory(
  expenses: readonly Pick<ExpenseFields, 'title' | 'category'>[],
): CategoryHistory {
  const byTitle = new Map<string, Category>();
  const byLeadingWord = new Map<string, Category>();
  for (const { title, category } of expenses.slice(0, HISTORY_LIMIT).reverse()) {
    const words = splitWords(title);
    const [leadingWord] = words;
    if (category === 'other' || !leadingWord) continue;
    byTitle.set(words.join(' '), category);
    if (leadingWord.length >= MIN_LEADING_WORD_LENGTH) byLeadingWord.set(leadingWord, category);
  }
  return { byTitle, byLeadingWord };
}

/** Returns the likeliest category for `title`. The group's history outranks the keywords, and earlier words later ones. */
export function suggestCategory(title: string, history: CategoryHistory): Category {
  const words = splitWords(title);
  const normalisedTitle = words.join(' ');
  const candidates = [
    history.byTitle.get(normalisedTitle),
    CATEGORY_PHRASES.find(([phrase]) => normalisedTitle.includes(phrase))?.[1],
    ...words.map((word) => history.byTitle.get(word) ?? findKeywordCategory(word)),
    ...words.map((word) => history.byLeadingWord.get(word)),
  ];
  return candidates.find((category) => category !== undefined) ?? 'other';
}

const findKeywordCategory = (word: string): Category | undefined =>
  CATEGORY_BY_KEYWORD.get(word) ?? CATEGORY_BY_KEYWORD.get(word.replace(/s$/, ''));
