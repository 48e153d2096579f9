import { DOCUMENT_ID, type Query } from '@/core/store/query';
import config from '@/firestore.indexes.json';

/** Whether production could run the query. The emulator runs any, with or without an index. */
export function isIndexed({ collection, where, orderBy = [] }: Query): boolean {
  const isEquality = ([, operator]) => operator === '==' || operator === 'array-contains';
  const equal = where
    .filter(isEquality)
    .map(([field, operator]) => `${field} ${operator === '==' ? 'asc' : 'contains'}`);
  const ordered = orderBy.filter(([field]) => field !== DOCUMENT_ID).map((order) => order.join(' '));
  for (const [field] of where.filter((filter) => !isEquality(filter))) {
    if (!ordered.some((order) => order.startsWith(`${field} `))) ordered.push(`${field} asc`);
  }

  if (ordered.length === 0 || (equal.length === 0 && ordered.length === 1)) {
    const fields = [...equal, ...ordered].map((part) => part.split(/[ .]/)[0]);
    return !config.fieldOverrides.some(
      (exempt) => exempt.collectionGroup === collection && fields.includes(exempt.fieldPath),
    );
  }

  const direction = { ASCENDING: 'asc', DESCENDING: 'desc' };
  return config.indexes.some((index) => {
    const parts = index.fields.map(
      ({ fieldPath, order }) => `${fieldPath} ${direction[order] ?? 'contains'}`,
    );
    const actual = [...parts.slice(0, equal.length).sort(), ...parts.slice(equal.length)];
    return (
      index.collectionGroup === collection && actual.join() === [...[...equal].sort(), ...ordered].join()
    );
  });
}

/** The same database, but a query with no index throws, as it would in production. */
export const demandingIndexes = (db) => ({
  ...db,
  query(query: Query) {
    if (!isIndexed(query)) throw new Error(`No index serves ${JSON.stringify(query)}`);
    return db.query(query);
  },
});
