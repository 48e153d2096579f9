import { LIMITS } from '@/core/limits';
import { capitalise, foldText } from '@/core/text';
import { normaliseLine, truncateText } from './text';
import type { ImportPerson } from './types';

/** Returns `groupName`, or else `fileName` without its extension and its date suffix (`_2026-05-01_export`). */
export function getDefaultGroupName(groupName: string | null, fileName: string): string {
  const baseName = fileName.replace(/\.\w+$/, '').replace(/[_ ]?\d{4}-\d\d-\d\d.*$/, '');
  const isSlug = baseName === baseName.toLowerCase();
  const name = groupName ?? (isSlug ? capitalise(baseName.replace(/[_-]+/g, ' ')) : baseName);
  return truncateText(normaliseLine(name), LIMITS.groupName);
}

/** Returns the index of the only person whose name is `displayName`, with or without a surname, or else null. */
export function findSelfIndex(people: readonly ImportPerson[], displayName: string): number | null {
  const isPrefix = (prefix: string, name: string) => foldText(`${name} `).startsWith(foldText(`${prefix} `));
  const [matchIndex = null, ...otherIndexes] = people.flatMap(({ name }, index) =>
    isPrefix(displayName, name) || isPrefix(name, displayName) ? index : [],
  );
  return otherIndexes.length === 0 ? matchIndex : null;
}
