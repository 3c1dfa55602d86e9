import { router } from 'expo-router';

type OpenTaskFilters = { mine?: 'true'; assignee_id?: string; due?: 'overdue' };

export const showOpenTasks = (filters: OpenTaskFilters): void =>
  router.navigate({ pathname: '/tasks', params: { status: 'open', ...filters } });

export const showApprovals = (): void => router.push('/inbox');
