import * as z from 'zod';
import type { Notification } from './notifications';
import type { RecordKind } from './records';

export const eventsPath = '/events';

/** The first message on the WebSocket. */
export const greeting = z.object({ token: z.string().max(200) });

/** The close code for a token that is, or has become, useless. */
export const signedOutCloseCode = 4401;

export type LiveEvent =
  | { type: 'ready' }
  | { type: 'alert'; notification: Notification }
  | { type: 'changed'; kind: RecordKind; id: string };
