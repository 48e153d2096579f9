import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { User } from '@/core/model/user';
import type { Session } from './session';

export const SessionContext = createContext<Session | null>(null);
export const UserContext = createContext<User | null>(null);

function signedIn<T>(value: T | null): T {
  if (!value) throw new Error('This screen needs a signed-in account.');
  return value;
}

export const useSession = (): Session => signedIn(use(SessionContext));

/** The account, with pending profile changes. */
export const useUser = (): User => signedIn(use(UserContext));

export const useLedgers = () => useStore(useSession().ledgers.store, ({ all }) => all);

/** Whether the server has delivered the account's list of groups. */
export const useHasGroupList = () => useStore(useSession().ledgers.store, (state) => state.heard);

export const useLedger = (groupId: string | undefined) =>
  useStore(useSession().ledgers.store, ({ all }) => all.find(({ group }) => group.id === groupId));

export const usePlan = () => useStore(useSession().plan.store);

export const useOffline = () => useStore(useSession().connection.store, ({ offline }) => offline);

export const useOutbox = () => useStore(useSession().outbox.store, ({ items }) => items);
