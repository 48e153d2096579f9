type Scalar = string | number | boolean | null;

export type Filter = readonly [
  field: string,
  operator: '==' | '<' | '<=' | '>' | 'array-contains',
  value: Scalar,
];

/** A Firestore query as data, so that tests can run it in memory and check it against the indexes. */
export interface Query<T = unknown> {
  collection: string;
  where: readonly Filter[];
  orderBy?: readonly (readonly [field: string, direction: 'asc' | 'desc'])[];
  /** Values of the first `orderBy` fields. */
  after?: readonly Scalar[];
  limit?: number;
  /** Never set: it carries the type of the documents. */
  yields?: T;
}

/** Orders by document id. Every document also holds its id in the field `id`. */
export const DOCUMENT_ID = '__name__';
