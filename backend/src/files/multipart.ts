import type { Readable } from 'node:stream';
import { fileTooLarge, uploadFields, type UploadFields } from '@diwan/contract/files';
import { limits } from '@diwan/contract/limits';
import { required } from '@diwan/contract/problems';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { InvalidRequest } from '../core/http/error-handler';
import { invalidField, Refusal } from '../core/refusal';

const partLimits = { fileSize: limits.fileBytes, files: 1, fields: 20, fieldSize: 2048 };
const ENVELOPE_BYTES = 64 * 1024;

/** Writes a file's bytes somewhere, and answers how many there were. */
export type Sink = (bytes: Readable) => Promise<number>;

const tooLarge = (): Refusal => new Refusal('too_large', fileTooLarge, 'file');

const unreadable = (): Refusal =>
  invalidField('file', {
    en: 'Send one whole file, as multipart form data.',
    ar: 'أرسل ملفًا واحدًا كاملًا بصيغة multipart.',
  });

/** Control characters, and the overrides that can make "fdp.exe" read as a PDF. */
const disguises = /[\p{Cc}\u202a-\u202e]/gu;

async function pour({ file }: MultipartFile, sink: Sink): Promise<number> {
  file.once('limit', () => file.destroy(tooLarge()));
  const size = await sink(file);
  // The parser cuts a long file short, and may end it as if it were whole.
  if (file.truncated) throw tooLarge();
  return size;
}

/** Streams an upload's file into the sink, and answers its checked fields and its size. */
export async function receiveUpload(
  request: FastifyRequest,
  sink: Sink,
): Promise<UploadFields & { size: number }> {
  if (Number(request.headers['content-length']) > limits.fileBytes + ENVELOPE_BYTES) {
    throw tooLarge();
  }
  const given: Record<string, unknown> = {};
  let size: number | undefined;
  try {
    for await (const part of request.parts({ limits: partLimits })) {
      if (part.type === 'file') {
        given.name ??= part.filename;
        size = await pour(part, sink);
      } else if (part.value !== '') given[part.fieldname] = part.value;
    }
  } catch (error) {
    // A browser reads no answer until it has sent everything.
    request.raw.unpipe().resume();
    throw error instanceof Refusal ? error : unreadable();
  }
  if (size === undefined) throw invalidField('file', required);
  if (size === 0) throw invalidField('file', { en: 'This file is empty.', ar: 'هذا الملف فارغ.' });
  const fields = uploadFields.safeParse(given, { reportInput: true });
  if (!fields.success) throw new InvalidRequest(fields.error.issues);
  return { ...fields.data, name: fields.data.name.replace(disguises, '_').normalize(), size };
}
