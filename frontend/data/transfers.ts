import { fileRoutes, type Destination, type StoredFile } from '@diwan/contract/files';
import type { AxiosProgressEvent, AxiosRequestConfig, AxiosResponseTransformer } from 'axios';
import type { PickedFile } from '@/device/picked-file';
import { serverUrl } from '@/device/server-address';
import type { ServerAddress } from '@/device/server-image';
import { watchForStall } from '@/device/stall-watch';
import { currentLocale, t } from '@/locales';
import { CallError } from './call-error';
import { authorization, http } from './http';

// Once the last byte has left, the network drains and the server draws a thumbnail.
const FINISHING_MS = 60_000;

interface TransferOptions {
  signal: AbortSignal;
  onProgress: (percent: number) => void;
}

async function transfer<Answer>(
  request: AxiosRequestConfig,
  { signal, onProgress }: TransferOptions,
): Promise<Answer> {
  const stop = new AbortController();
  const watch = watchForStall(() => stop.abort());
  signal.addEventListener('abort', () => stop.abort());

  function report({ progress = 0, upload }: AxiosProgressEvent): void {
    watch.moved(upload && progress === 1 ? FINISHING_MS : undefined);
    onProgress(progress * 100);
  }

  try {
    const reporting = request.data ? { onUploadProgress: report } : { onDownloadProgress: report };
    const untimed = { ...request, ...reporting, timeout: 0, signal: stop.signal };
    return (await http.request<Answer>(untimed)).data;
  } catch (error) {
    const stalled = stop.signal.aborted && !signal.aborted;
    throw stalled ? new CallError('timeout', t('common.timedOut')) : error;
  } finally {
    watch.stop();
  }
}

export function sendFile(
  id: string,
  { name, part }: PickedFile,
  destination: Destination,
  options: TransferOptions,
): Promise<StoredFile> {
  const data = new FormData();
  // The name has a field of its own, since phones and browsers each escape a part's name their own way.
  for (const [field, value] of Object.entries({ id, name, ...destination })) {
    if (value) data.append(field, value);
  }
  data.append('file', part);
  const { method, path: url } = fileRoutes.upload;
  const headers = { 'Content-Type': 'multipart/form-data' };
  return transfer({ method, url, data, headers }, options);
}

const readRefusal: AxiosResponseTransformer = (bytes: ArrayBuffer, headers): unknown =>
  String(headers['content-type']).startsWith('application/json')
    ? JSON.parse(new TextDecoder().decode(bytes))
    : bytes;

export const receiveFile = (url: string, options: TransferOptions): Promise<ArrayBuffer> =>
  transfer({ url, responseType: 'arraybuffer', transformResponse: readRefusal }, options);

/** For the parts that fetch by themselves: pictures and the PDF viewer. */
export const addressOf = (path: string): ServerAddress => ({
  uri: serverUrl + path,
  headers: { ...authorization(), 'Accept-Language': currentLocale() },
});
