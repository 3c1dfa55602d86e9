import type { ErrorCode } from '@diwan/contract/errors';

/** A failed call, with a message that is ready to show. */
export class CallError extends Error {
  constructor(
    readonly code: ErrorCode | 'offline' | 'timeout',
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const failedWith = (error: unknown, ...codes: CallError['code'][]): boolean =>
  error instanceof CallError && codes.includes(error.code);
