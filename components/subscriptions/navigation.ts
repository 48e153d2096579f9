import { router } from 'expo-router';
import type { Day } from '@/core/days/day';

export const openSubscription = (groupId: string, subscriptionId: string) =>
  router.push(`/groups/${groupId}/subscriptions/${subscriptionId}`);

export const openEditForm = (groupId: string, subscriptionId: string) =>
  router.push(`/groups/${groupId}/subscriptions/${subscriptionId}/edit`);

export const openAddForm = (groupId: string) => router.push(`/groups/${groupId}/subscriptions/new`);

export const openExpense = (groupId: string, expenseId: string) =>
  router.push(`/groups/${groupId}/expenses/${expenseId}`);

export const openCalendar = (day?: Day) => router.push({ pathname: '/calendar', params: day ? { day } : {} });
