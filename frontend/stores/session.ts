import type { Account, Session } from '@diwan/contract/account';
import { create } from 'zustand';
import { localData } from '@/device/local-data';
import { secrets } from '@/device/secrets';

const TOKEN = 'diwan.token';
const ACCOUNT = 'diwan.account';

export const useSession = create<{ session?: Session }>(() => ({}));

export const currentSession = (): Session | undefined => useSession.getState().session;

/** Work that settles late checks this, since its person may have signed out meanwhile. */
export const isSignedIn = (userId: string): boolean => currentSession()?.user.id === userId;

/** Keys of `localData` under this prefix belong to one person. */
export const personalKey = (userId: string, name: string): string => `diwan.of.${userId}.${name}`;

export async function storedSession(): Promise<Session | undefined> {
  const [token, user] = await Promise.all([secrets.getItem(TOKEN), localData.getItem(ACCOUNT)]);
  return token && user ? { token, user: JSON.parse(user) as Account } : undefined;
}

export async function storeSession({ token, user }: Session): Promise<void> {
  await Promise.all([
    secrets.setItem(TOKEN, token),
    localData.setItem(ACCOUNT, JSON.stringify(user)),
  ]);
}

/** Ends the session on this device and wipes the personal keys that `wipes` picks. */
export async function dropSession(wipes: (key: string) => boolean = () => true): Promise<void> {
  useSession.setState({ session: undefined });
  await secrets.removeItem(TOKEN);
  const personal = (await localData.getAllKeys()).filter((key) => key.startsWith('diwan.of.'));
  await localData.multiRemove([ACCOUNT, ...personal.filter(wipes)]);
}
