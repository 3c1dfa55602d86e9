import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal } from '../core/refusal';
import { decodeHeic } from './heic';

sharp.block({ operation: ['VipsForeignLoadSvg'] });
// Each cached operation and each thread holds on to memory of its own.
sharp.cache(false);
sharp.concurrency(1);

const MEGAPIXEL = 1_000_000;
const MOST_MEGAPIXELS = 120;
/** Phones cannot draw much more than this. */
const MOST_SHOWN_MEGAPIXELS = 17;
const THUMBNAIL_SIDE = 640;
/** Each thread keeps the memory that drawing took; at 2048 that came to twice as much. */
const PICTURE_SIDE = 1600;
const PATIENCE_SECONDS = 20;

export const pictureTypes = { thumbnail: 'image/webp', picture: 'image/jpeg' } as const;

const shownEverywhere = new Set(['jpeg', 'png', 'gif', 'webp']);

export interface Pictures {
  thumbnail: Buffer;
  /** Stands in for an original that some devices cannot show. */
  picture?: Buffer;
}

async function decoded(path: string, { compression }: Metadata): Promise<Sharp> {
  // Cameras write harmless oddities that sharp would otherwise stop at.
  if (compression !== 'hevc') return sharp(path, { autoOrient: true, failOn: 'truncated' });
  const { data, ...size } = await decodeHeic(path, AbortSignal.timeout(PATIENCE_SECONDS * 1000));
  return sharp(data, { raw: { ...size, channels: 4 } });
}

async function draw(path: string, header: Metadata): Promise<Pictures> {
  const fitted = (image: Sharp, side: number): Sharp =>
    image
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .timeout({ seconds: PATIENCE_SECONDS });
  const original = await decoded(path, header);
  const thumbnailOf = (image: Sharp): Promise<Buffer> =>
    fitted(image, THUMBNAIL_SIDE).webp().toBuffer();
  const modest = header.width * header.height <= MOST_SHOWN_MEGAPIXELS * MEGAPIXEL;
  if (modest && shownEverywhere.has(header.format)) {
    return { thumbnail: await thumbnailOf(original) };
  }
  const picture = await fitted(original, PICTURE_SIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer();
  return { picture, thumbnail: await thumbnailOf(sharp(picture)) };
}

// Images are decoded one at a time, which bounds the memory that uploads can take.
let lastInLine: Promise<unknown> = Promise.resolve();

/** Upright pictures of an image, or nothing if it is damaged or of a format that cannot be drawn. */
export async function drawPictures(path: string): Promise<Pictures | undefined> {
  const header = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!header) return undefined;
  if (header.width * header.height > MOST_MEGAPIXELS * MEGAPIXEL) {
    throw new Refusal(
      'too_large',
      {
        en: `Image too large (max ${MOST_MEGAPIXELS} megapixels). Make it smaller, or send it in a ZIP.`,
        ar: `أبعاد الصورة كبيرة جدًا (الحد الأقصى ${MOST_MEGAPIXELS} ميغابكسل). صغّرها أو أرسلها في ملف ZIP.`,
      },
      'file',
    );
  }
  const drawing = lastInLine.then(() => draw(path, header)).catch(() => undefined);
  lastInLine = drawing.then(() => undefined);
  return drawing;
}
