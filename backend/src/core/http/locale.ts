import { locales, type Locale } from '@diwan/contract/wording';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** The language that the request asks for, or else the signed-in person's. */
export function localeOf(request: FastifyRequest): Locale {
  const usual = request.viewer?.locale ?? 'en';
  return (new Negotiator(request).language([usual, ...locales]) as Locale | undefined) ?? usual;
}
