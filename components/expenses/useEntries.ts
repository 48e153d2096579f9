import { useMemo } from 'react';
import { mergeNewestFirst } from '@/core/ledger/order';
import type { Entry } from '@/core/model/rows';
import type { Ledger } from '@/lib/sync/ledger';

/** Returns the ledger's expenses and settlements as one list, newest first. */
export const useEntries = ({ expenses, settlements }: Ledger): readonly Entry[] =>
  useMemo(() => mergeNewestFirst<Entry>(expenses, settlements), [expenses, settlements]);
