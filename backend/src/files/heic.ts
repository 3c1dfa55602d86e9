import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

interface Pixels {
  width: number;
  height: number;
  /** RGBA, already upright. */
  data: Uint8ClampedArray;
}

const decoding = `
  const { parentPort, workerData: { decoder, path } } = require('node:worker_threads');
  require(decoder)({ buffer: require('node:fs').readFileSync(path) })
    .then((pixels) => parentPort.postMessage(pixels, [pixels.data.buffer]));`;

/**
 * sharp has no HEIC decoder. This one computes for seconds and never gives its memory back, so it
 * runs in a thread that ends with it.
 */
export async function decodeHeic(path: string, signal: AbortSignal): Promise<Pixels> {
  const decoder = createRequire(import.meta.url).resolve('heic-decode');
  const workerData = { decoder, path };
  const worker = new Worker(decoding, { eval: true, execArgv: [], stdout: true, workerData });
  try {
    const [pixels] = (await once(worker, 'message', { signal })) as [Pixels];
    return pixels;
  } finally {
    await worker.terminate();
  }
}
