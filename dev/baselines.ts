import {
  collection,
  getDocsFromServer,
  limit,
  query,
  startAfter,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { recount } from '@/core/balances/nets';
import type { Expense } from '@/core/model/expense';
import type { Firebase } from '@/lib/remote/firebase';

/** The emulator fails a browser's query that returns 10,000 documents. */
const PAGE_SIZE = 6000;

/** The reference operations that `npm run bench` compares the app with. */
export const baselines = {
  /** Baseline A: downloads every expense of `groupId` and sums the balances. */
  async loadAndSumExpenses({ firestore }: Firebase, groupId: string) {
    const firstPage = query(
      collection(firestore, 'expenses'),
      where('groupId', '==', groupId),
      limit(PAGE_SIZE),
    );
    const expenses: Expense[] = [];
    let cursor: QueryDocumentSnapshot | undefined;
    do {
      const { docs } = await getDocsFromServer(cursor ? query(firstPage, startAfter(cursor)) : firstPage);
      expenses.push(...docs.map((document) => document.data() as Expense));
      cursor = docs[PAGE_SIZE - 1];
    } while (cursor);
    return recount({ people: [] }, expenses);
  },

  /** Baseline B: calls a function that only writes one document. */
  writeOneDocument: ({ functions }: Firebase) => httpsCallable(functions, 'writeOneDocument')(),
};
