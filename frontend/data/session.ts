import { accountRoutes, type Account, type Session } from '@diwan/contract/account';
import type { QueryClient } from '@tanstack/react-query';
import { inheritLook } from '@/stores/preferences';
import {
  currentSession,
  dropSession,
  storedSession,
  storeSession,
  useSession,
} from '@/stores/session';
import { attachStoredCache, createQueryClient } from './cache';
import { authorization, call } from './http';
import { forgetFiles } from './uploads';

const signedOutClient = createQueryClient();
const clients = new Map<string, QueryClient>();

/** Each session has a cache of its own, so that a late answer can never reach the next person. */
export const queryClientOf = (token: string | undefined): QueryClient =>
  clients.get(token ?? '') ?? signedOutClient;

async function enter(session: Session): Promise<void> {
  const client = createQueryClient();
  const detach = await attachStoredCache(client, session.user.id);
  clients.set(session.token, client);
  useSession.setState({ session });
  const stopWatching = useSession.subscribe((state) => {
    if (state.session?.token === session.token) return;
    stopWatching();
    detach();
    client.clear();
    clients.delete(session.token);
    void forgetFiles();
  });
}

export async function resumeSession(): Promise<void> {
  const session = await storedSession();
  if (session) await enter(session);
}

export async function beginSession(session: Session): Promise<void> {
  await storeSession(session);
  await inheritLook(session.user);
  await enter(session);
}

export async function keepAccount(user: Account): Promise<void> {
  const session = currentSession();
  if (session?.user.id !== user.id) return;
  useSession.setState({ session: { ...session, user } });
  await storeSession({ ...session, user });
}

/** Offline too, the device forgets everything; only the server's copy of the token then lives on. */
export async function signOut(): Promise<void> {
  const told = call(accountRoutes.signOut, {}, { headers: authorization() }).catch(() => undefined);
  await Promise.all([dropSession(), told]);
}
