import { errorBody } from '@diwan/contract/errors';
import type { AnswerOf, CallOf, Route } from '@diwan/contract/route';
import { create, isAxiosError, isCancel, type AxiosError, type AxiosRequestConfig } from 'axios';
import { serverUrl } from '@/device/server-address';
import { currentLocale, t } from '@/locales';
import { isOnline, setOnline } from '@/stores/connection';
import { currentSession, dropSession } from '@/stores/session';
import { CallError } from './call-error';

export function requireOnline(): void {
  if (!isOnline()) throw new CallError('offline', t('common.offlineBlocked'));
}

export const isCacheKey = (key: string): boolean => key.endsWith('.cache');

export function authorization(): { Authorization?: string } {
  const session = currentSession();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

function timedOut({ code, request }: AxiosError): boolean {
  const sent = request as XMLHttpRequest | undefined;
  // Android reports its own timeout as a network error with this text.
  const onAndroid = !sent?.responseType && sent?.responseText === 'timeout';
  return code === 'ECONNABORTED' || code === 'ETIMEDOUT' || onAndroid;
}

function explain(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  if (timedOut(error)) return new CallError('timeout', t('common.timedOut'));
  const { data: refusal } = errorBody.safeParse(error.response?.data);
  // No answer, or one from a proxy or a captive portal instead of Diwan.
  setOnline(refusal !== undefined);
  if (!refusal) {
    const reading = error.config?.method === 'get';
    return new CallError(
      'offline',
      t(reading ? 'common.offlineUnloaded' : 'common.connectionDropped'),
    );
  }
  // A late answer to an earlier session must not end the present one.
  const ours = error.config?.headers.Authorization === authorization().Authorization;
  // Drafts stay, for when the same person signs in again.
  if (refusal.code === 'signed_out' && ours) void dropSession(isCacheKey);
  return new CallError(refusal.code, refusal.message, refusal.fields);
}

export const http = create({ baseURL: serverUrl, timeout: 15_000 });

http.interceptors.request.use((config) => {
  if (config.method !== 'get') requireOnline();
  config.headers.set({ ...authorization(), 'Accept-Language': currentLocale() }, false);
  return config;
});

http.interceptors.response.use(
  (response) => {
    setOnline(true);
    return response;
  },
  (error: unknown) => {
    throw explain(error);
  },
);

/** Calls a route of the contract. */
export async function call<R extends Route>(
  route: R,
  input: CallOf<R>,
  options?: AxiosRequestConfig,
): Promise<AnswerOf<R>> {
  const { id = '', query, body } = input as { id?: string; query?: object; body?: object };
  const url = route.path.replace(':id', encodeURIComponent(id));
  const data = route.method === 'GET' ? undefined : (body ?? {});
  const response = await http.request<AnswerOf<R>>({
    ...options,
    method: route.method,
    url,
    params: query,
    data,
  });
  return response.data;
}
