import { CanceledError } from 'axios';
import { http } from '@/data/http';
import { sendFile } from '@/data/transfers';

/** Starts an upload over a network that moves only when the test says so. */
function slowUpload() {
  const network = {};
  http.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      network.timeout = config.timeout;
      network.move = (progress) => config.onUploadProgress({ progress, upload: true });
      network.answer = (data) => resolve({ data, status: 201, headers: {}, config });
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  const file = { name: 'deck.pdf', part: new Blob(['%PDF']) };
  const options = { signal: new AbortController().signal, onProgress: () => {} };
  network.outcome = sendFile('id', file, { owner_type: 'none' }, options).catch((error) => error);
  return network;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an upload may take minutes while it makes progress', async () => {
  const network = slowUpload();
  for (let step = 1; step <= 20; step++) {
    await jest.advanceTimersByTimeAsync(14_000);
    network.move(step / 20);
  }
  await jest.advanceTimersByTimeAsync(30_000);
  network.answer({ id: 'stored' });
  expect(await network.outcome).toEqual({ id: 'stored' });
  expect(network.timeout).toBe(0);
});

test('an upload that stands still for 15 seconds times out', async () => {
  const network = slowUpload();
  await jest.advanceTimersByTimeAsync(1000);
  network.move(0.4);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await network.outcome).toMatchObject({ code: 'timeout' });
});
