import { router } from 'expo-router';
import type { Day } from '@/core/days/day';

export const openEditForm = (groupId: string, subscriptionId: string) =>
  router.push(`/groups/${groupId}/subscriptions/${subscriptionId}/edit`);

export const openAddForm = (groupId: string) => router.push(`/groups/${groupId}/subscriptions/new`);

export const openCalendar = (day?: Day) => router.push({ pathname: '/calendar', params: day ? { day } : {} });
