import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useFreshAccount, useUpdateAccount } from '@/data/account';
import { noteChange } from '@/data/changes';
import { connectLive } from '@/data/live';
import { keepAccount } from '@/data/session';
import { useConnection } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';
import { clearToasts } from '@/stores/toasts';
import { useToday } from '@/stores/today';

/** What runs for as long as someone is signed in. */
export function useWorkspace(token: string): void {
  const client = useQueryClient();
  useEffect(() => connectLive(client, token), [client, token]);
  useEffect(() => clearToasts, []);

  // What is overdue changes at midnight.
  const today = useToday();
  useEffect(() => () => noteChange(client), [client, today]);

  const account = useFreshAccount();
  useEffect(() => {
    if (account) void keepAccount(account);
  }, [account]);

  const chosen = usePreferences((state) => state.chosen);
  const online = useConnection((state) => state.online);
  const { mutate: saveLook } = useUpdateAccount({ quiet: true });
  const saveChosen = useEffectEvent(() => {
    const { locale = account?.locale, theme = account?.theme } = chosen;
    if (locale !== account?.locale || theme !== account?.theme) saveLook(chosen);
  });
  const reachable = online && account !== undefined;
  useEffect(() => {
    if (reachable) saveChosen();
  }, [chosen, reachable]);
}
