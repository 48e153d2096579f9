import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { sum } from '@/core/collections';
import { monthOf } from '@/core/days/day';
import { dayAt } from '@/core/days/zone';
import { fitsFreePlan, isPro, isQuota, type Gate, type PlanStatus, type Quota } from '@/core/plans/plan';
import type { Clock } from '@/lib/clock';
import type { Connection } from '@/lib/sync/connection';
import type { Ledgers } from '@/lib/sync/ledgers';
import type { Account } from './account';

/** How much of each limit is used, pending changes included. The wallet keeps `cards` up to date. */
export type PlanState = Record<Quota, number> & { pro: boolean; proUntil: number | null };

/** The phone's view of the plan, for opening the Paywall early. The server checks every limit again. */
export interface Plan {
  store: StoreApi<PlanState>;
  allows(gate: Gate, adding?: number): boolean;
  /** Applies `status` from a server response until the account listener delivers a new `proUntil`. */
  applyStatus(status: PlanStatus): void;
}

interface Dependencies {
  account: Account;
  ledgers: Ledgers;
  connection: Connection;
  clock: Clock;
}

export function watchPlan({ account, ledgers, connection, clock }: Dependencies): Plan {
  const store = createStore<PlanState>(() => ({
    pro: false,
    proUntil: null,
    groups: 0,
    expenses: 0,
    subscriptions: 0,
    cards: 0,
  }));
  let appliedStatus: PlanStatus | undefined;

  function refreshState() {
    const { user, usage } = account.store.getState();
    if (!user) return;
    const status = appliedStatus ?? user;
    const { all } = ledgers.store.getState();
    const month = monthOf(dayAt(clock.now(), user.timeZone));
    const pending = all
      .flatMap(({ pendingActivity }) => pendingActivity)
      .filter(({ event }) => event.type === 'expense.added');
    const state = {
      ...store.getState(),
      pro: isPro(status, clock.now()),
      proUntil: status.proUntil,
      groups: all.length,
      expenses: (usage.find((counter) => counter.month === month)?.expensesCreated ?? 0) + pending.length,
      subscriptions: sum(
        all.map(
          ({ subscriptions, me }) => subscriptions.filter((s) => s.active && s.createdBy === me.id).length,
        ),
      ),
    };
    if (!shallow(state, store.getState())) store.setState(state);
  }

  account.store.subscribe(({ user }, previous) => {
    if (user?.proUntil !== previous.user?.proUntil) appliedStatus = undefined;
    refreshState();
  });
  ledgers.store.subscribe(refreshState);
  connection.onChance(refreshState);
  refreshState();

  return {
    store,
    allows(gate, adding) {
      refreshState();
      const state = store.getState();
      return state.pro || (isQuota(gate) && fitsFreePlan(gate, state[gate], adding));
    },
    applyStatus(status) {
      appliedStatus = status;
      refreshState();
    },
  };
}
