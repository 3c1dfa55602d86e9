import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Meeting } from '@diwan/contract/meetings';
import type { Locale } from '@diwan/contract/wording';
import type { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { paths } from '../../core/paths';
import { minutesContent } from './content';

const fonts = [
  '@expo-google-fonts/baloo-bhaijaan-2/700Bold/BalooBhaijaan2_700Bold.ttf',
  '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
  '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf',
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
];

/** Typst remembers what it laid out for this many documents, which speeds up a mailing's copies. */
const REMEMBERED = 3;

async function loadCompiler(): Promise<NodeCompiler> {
  const typst = await import('@myriaddreamin/typst-ts-node-compiler');
  const { resolve } = createRequire(import.meta.url);
  const fontBlobs = await Promise.all(fonts.map((font) => readFile(resolve(font))));
  return typst.NodeCompiler.create({ workspace: paths.assets, fontArgs: [{ fontBlobs }] });
}

let loaded: NodeCompiler | undefined;

/** The text reaches the template as JSON, so nothing that a person wrote is read as markup. */
export async function minutesPdf(meeting: Meeting, locale: Locale): Promise<Buffer> {
  const compiler = (loaded ??= await loadCompiler());
  const pdf = compiler.pdf({
    mainFilePath: join(paths.assets, 'minutes.typ'),
    inputs: { minutes: JSON.stringify(minutesContent(meeting, locale)) },
  });
  compiler.evictCache(REMEMBERED);
  return pdf;
}
