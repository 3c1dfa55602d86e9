import { errorStatuses, type ErrorBody } from '@diwan/contract/errors';
import { describeIssue } from '@diwan/contract/problems';
import type { Locale } from '@diwan/contract/wording';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { isUnreachable, withoutValues } from '../database/failures';
import { notFound, Refusal } from '../refusal';
import { localeOf } from './locale';

/** A request that does not fit its route's schema. */
export class InvalidRequest extends Error {
  constructor(readonly issues: z.core.$ZodIssue[]) {
    super('The request does not fit its schema.');
  }
}

function describeInvalid({ issues }: InvalidRequest, locale: Locale): ErrorBody {
  const fields: Record<string, string> = {};
  for (const issue of issues) {
    fields[String(issue.path[0] ?? 'body')] ??= describeIssue(issue, locale);
  }
  const named = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  return { code: 'invalid', message: named.join(' '), fields };
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 404 || status === 403 || status === 414) return notFound();
  if (status === 413) {
    return new Refusal('too_large', {
      en: 'The request is too large (max 1 MB).',
      ar: 'الطلب كبير جدًا (الحد الأقصى 1 ميغابايت).',
    });
  }
  if (status === 429) {
    return new Refusal('too_often', {
      en: 'Too many requests. Try again in a minute.',
      ar: 'طلبات كثيرة. حاول مجددًا بعد دقيقة.',
    });
  }
  if (status < 500) {
    return new Refusal(
      'invalid',
      { en: 'The request could not be read.', ar: 'تعذّرت قراءة الطلب.' },
      'body',
    );
  }
  if (isUnreachable(error)) {
    return new Refusal('unavailable', {
      en: 'Diwan is briefly unavailable. Try again in a moment.',
      ar: 'ديوان غير متاح مؤقتًا. حاول مجددًا بعد قليل.',
    });
  }
  return new Refusal('internal', {
    en: 'Something went wrong on our side. Try again.',
    ar: 'حدث خطأ من جهتنا. حاول مجددًا.',
  });
}

function describe(error: FastifyError, locale: Locale): ErrorBody {
  if (error instanceof InvalidRequest) return describeInvalid(error, locale);
  const { code, wording, field } = asRefusal(error);
  const message = wording[locale];
  return { code, message, fields: field ? { [field]: message } : undefined };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = describe(error, localeOf(request));
  const status = errorStatuses[body.code];
  if (status >= 500) request.log.error({ err: withoutValues(error) }, 'A request failed');
  void reply.status(status).type('application/json').send(body);
}
