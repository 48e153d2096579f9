import { router } from 'expo-router';
import type { Transfer } from '@/core/balances/transfers';

export const getBalancesPath = (groupId: string) => `/groups/${groupId}?tab=balances` as const;

export const openStatement = (groupId: string, participantId: string) =>
  router.push(`/groups/${groupId}/people/${participantId}`);

export const openSettleUp = (groupId: string, { from, to }: Transfer) =>
  router.push(`/groups/${groupId}/settle?from=${from}&to=${to}`);

export const openPaymentForm = (groupId: string) => router.push(`/groups/${groupId}/payments/new`);

export const openPayoutForm = () => router.push('/account/payouts');

export const openExpense = (groupId: string, expenseId: string) =>
  router.push(`/groups/${groupId}/expenses/${expenseId}`);

export const openSubscription = (groupId: string, subscriptionId: string) =>
  router.push(`/groups/${groupId}/subscriptions/${subscriptionId}`);
