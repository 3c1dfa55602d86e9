import type { FastifyRequest } from 'fastify';
import { pino, stdSerializers, type Logger } from 'pino';
import { withoutValues } from './database/failures';

/** A query can hold an address or a search, and a header the token, so neither is logged. */
const describeRequest = ({ method, url, ip }: FastifyRequest): object => ({
  method,
  path: url.split('?')[0],
  ip,
});

/** Only these parts: drivers and HTTP clients hang rows, values and credentials on their errors. */
function describeError(error: unknown): object {
  const cause = withoutValues(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  const { type, message, stack, code } = stdSerializers.err(cause);
  return { type, message, stack, code: code as unknown };
}

export const createLog = (level: string): Logger =>
  pino({ level, serializers: { req: describeRequest, err: describeError } });
