import { compare } from '@/core/collections';
import { DOCUMENT_ID, type Query } from '@/core/store/query';
import { Contention, type Database, type Snapshot, type Write } from '@/functions/src/db/database';

const OPERATORS = {
  '==': (actual, operand) => actual === operand,
  '<': (actual, operand) => actual < operand,
  '<=': (actual, operand) => actual <= operand,
  '>': (actual, operand) => actual > operand,
  'array-contains': (actual, operand) => actual.includes(operand),
};

function getField({ path, data }: Snapshot, field: string) {
  if (field === DOCUMENT_ID) return path.split('/')[1];
  return field.split('.').reduce((value, key) => value?.[key], data);
}

/** Compares two lists of `orderBy` values. `right` may be a prefix, as a query cursor is. */
function compareSortKeys(left, right, orderBy: Query['orderBy']) {
  for (const [index, value] of right.entries()) {
    const order = compare(left[index], value);
    if (order !== 0) return orderBy[index][1] === 'asc' ? order : -order;
  }
  return 0;
}

/** Returns a deep copy of `data`. Throws on an undefined value, as the Admin SDK does. */
function cloneDocument(path: string, data: object) {
  const json = JSON.stringify(data, (field, value) => {
    if (value === undefined) throw new Error(`Field ${field} of ${path} is undefined.`);
    return value;
  });
  return JSON.parse(json);
}

/** An in-memory `Database` with Firestore's query and precondition semantics. */
export class MemoryDatabase implements Database {
  readonly documents = new Map<string, Snapshot>();
  readonly commitListeners = new Set<(writes: readonly Write[]) => void>();
  private commitCount = 0;

  async getAll(paths: readonly string[]) {
    return paths.map((path) => this.documents.get(path) ?? { path, data: undefined, version: undefined });
  }

  async query(query: Query) {
    return this.querySync(query);
  }

  querySync({ collection, where, orderBy = [], after, limit }: Query): Snapshot[] {
    const requiredFields = [...where, ...orderBy].map(([field]) => field);
    const getSortKey = (snapshot: Snapshot) => orderBy.map(([field]) => getField(snapshot, field));
    return [...this.documents.values()]
      .filter(({ path }) => path.startsWith(`${collection}/`))
      .filter((snapshot) => requiredFields.every((field) => getField(snapshot, field) !== undefined))
      .filter((snapshot) =>
        where.every(([field, operator, operand]) => OPERATORS[operator](getField(snapshot, field), operand)),
      )
      .filter((snapshot) => !after || compareSortKeys(getSortKey(snapshot), after, orderBy) > 0)
      .sort((a, b) => compareSortKeys(getSortKey(a), getSortKey(b), orderBy) || compare(a.path, b.path))
      .slice(0, limit);
  }

  async commit(writes: readonly Write[]) {
    for (const { path, expect } of writes) {
      if (expect && expect.version !== this.documents.get(path)?.version) throw new Contention();
    }
    this.commitCount++;
    for (const { path, data } of writes) {
      if (data === null) this.documents.delete(path);
      else this.documents.set(path, { path, data: cloneDocument(path, data), version: this.commitCount });
    }
    for (const listener of this.commitListeners) listener(writes);
  }
}
