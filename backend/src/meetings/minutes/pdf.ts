import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { MessageChannel, Worker } from 'node:worker_threads';
import type { Meeting } from '@diwan/contract/meetings';
import type { Locale } from '@diwan/contract/wording';
import { paths } from '../../core/paths';
import { minutesContent } from './content';

const fonts = [
  '@expo-google-fonts/baloo-bhaijaan-2/700Bold/BalooBhaijaan2_700Bold.ttf',
  '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
  '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf',
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
];

// Typst remembers the layout of three documents, which speeds up a mailing's copies.
const typesetting = `
  const { parentPort, workerData: { typst, fonts, workspace } } = require('node:worker_threads');
  const fontBlobs = fonts.map((font) => require('node:fs').readFileSync(font));
  const compiler = require(typst).NodeCompiler.create({ workspace, fontArgs: [{ fontBlobs }] });
  parentPort.on('message', ({ document, answer }) => {
    answer.postMessage(compiler.pdf(document));
    compiler.evictCache(3);
  });`;

interface Typesetter {
  worker: Worker;
  failed: AbortSignal;
}

let running: Typesetter | undefined;

/** Long minutes take seconds, which on the main thread would hold up every other request. */
function startTypesetter(): Typesetter {
  const { resolve } = createRequire(import.meta.url);
  const workerData = {
    typst: resolve('@myriaddreamin/typst-ts-node-compiler'),
    fonts: fonts.map((font) => resolve(font)),
    workspace: paths.assets,
  };
  const failure = new AbortController();
  const worker = new Worker(typesetting, { eval: true, execArgv: [], workerData });
  worker.once('error', (error) => {
    running = undefined;
    failure.abort(error);
  });
  worker.unref();
  return { worker, failed: failure.signal };
}

/** The text reaches the template as JSON, so nothing that a person wrote is read as markup. */
export async function minutesPdf(meeting: Meeting, locale: Locale): Promise<Buffer> {
  const { worker, failed } = (running ??= startTypesetter());
  const document = {
    mainFilePath: join(paths.assets, 'minutes.typ'),
    inputs: { minutes: JSON.stringify(minutesContent(meeting, locale)) },
  };
  const { port1: asking, port2: answer } = new MessageChannel();
  worker.postMessage({ document, answer }, [answer]);
  try {
    const [pdf] = (await once(asking, 'message', { signal: failed })) as [Uint8Array];
    return Buffer.from(pdf);
  } finally {
    asking.close();
  }
}
