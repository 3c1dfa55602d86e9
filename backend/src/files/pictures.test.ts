import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';
import { samplePng, upload } from '../../test/uploads';

const agency = sharedAgency();
const send = (bytes) => upload(agency.staff, { owner_type: 'none', bytes });
const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });

// Both are stored on their side, red half first, and say that red belongs on top. The HEIC says
// so as an iPhone's does, in its EXIF and in a rotation box.
const sidewaysHeic = await readFile(new URL('../../test/pictures/sideways.heic', import.meta.url));
const sidewaysJpeg = await plain(192, 128, 'blue')
  .composite([{ input: await plain(96, 128, 'red').png().toBuffer(), left: 0, top: 0 }])
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();

async function describePicture(path) {
  const { data, info } = await sharp(await agency.staff.read(path))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const colourAt = (x, y) => (data[(y * info.width + x) * info.channels] > 128 ? 'red' : 'blue');
  return [info.width, info.height, colourAt(info.width - 1, 0), colourAt(0, info.height - 1)];
}

const upright = [128, 192, 'red', 'blue'];

test('a JPEG rotated by EXIF gets an upright thumbnail, and is its own picture', async () => {
  const { id } = (await send(sidewaysJpeg)).body;
  expect(await describePicture(`/files/${id}/thumbnail`)).toEqual(upright);
  expect(await agency.staff.read(`/files/${id}/picture`)).toEqual(sidewaysJpeg);
});

test('a HEIC gets an upright thumbnail, and a picture that browsers show', async () => {
  const { id, mime } = (await send(sidewaysHeic)).body;
  expect(mime).toBe('image/heic');
  expect(await describePicture(`/files/${id}/thumbnail`)).toEqual(upright);
  expect(await describePicture(`/files/${id}/picture`)).toEqual(upright);
  expect(await agency.staff.read(`/files/${id}/content`)).toEqual(sidewaysHeic);
});

test('an image too large for a phone to draw gets a smaller picture', async () => {
  const { id } = (await send(await plain(6000, 3000, 'red').jpeg().toBuffer())).body;
  expect(await describePicture(`/files/${id}/thumbnail`)).toEqual([640, 320, 'red', 'red']);
  expect(await describePicture(`/files/${id}/picture`)).toEqual([1600, 800, 'red', 'red']);
});

test.each([
  ['JPEG without its end', sidewaysJpeg.subarray(0, -200)],
  ['JPEG that is only a signature', sidewaysJpeg.subarray(0, 12)],
  ['PNG without its end', samplePng.subarray(0, -40)],
  ['HEIC without its end', sidewaysHeic.subarray(0, -400)],
  [
    'HEIC with scrambled pixels',
    Buffer.from(sidewaysHeic).fill(0xff, sidewaysHeic.indexOf('mdat') + 4),
  ],
])('a %s uploads as a plain file', async (_kind, bytes) => {
  const { status, body } = await send(bytes);
  expect([status, body.has_thumbnail]).toEqual([201, false]);
  expect(await agency.staff.read(`/files/${body.id}/content`)).toEqual(bytes);
});

test('an image that would decode to a huge size is refused from its header', async () => {
  const bomb = Buffer.from(samplePng);
  [16, 20].forEach((offset) => bomb.writeUInt32BE(50_000, offset));
  bomb.writeUInt32BE(crc32(bomb.subarray(12, 29)), 29);
  const { status, body } = await send(bomb);
  expect(status).toBe(413);
  expect(body.message).toMatch(/max 120 megapixels/);
});
