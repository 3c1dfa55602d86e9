import type * as z from 'zod';

/** One HTTP call. The server, the app's client and the OpenAPI page all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  /** May hold one parameter, `:id`. */
  path: string;
  summary: string;
  /** Defaults to 200. */
  status?: 201 | 204;
  /** Needs no token. */
  open?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent when the answer is empty or is not JSON. */
  response?: z.ZodType;
}

export type Routes = Record<string, Route>;

export type IdOf<R extends Route> = R['path'] extends `${string}:id${string}`
  ? { id: string }
  : unknown;

export type AnswerOf<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : unknown;

/** What a caller gives. */
export type CallOf<R extends Route> = IdOf<R> &
  (R extends { query: z.ZodType } ? { query?: z.input<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown);

/** What a handler gets, after validation. */
export type InputOf<R extends Route> = IdOf<R> &
  (R extends { query: z.ZodType } ? { query: z.output<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.output<R['body']> } : unknown);
