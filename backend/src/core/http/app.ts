import { limits } from '@diwan/contract/limits';
import compress from '@fastify/compress';
import cors from '@fastify/cors';

import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { notFound } from '../refusal';
import type { Settings } from '../settings';
import { handleError, InvalidRequest } from './error-handler';
import { addSecurityHeaders } from './security-headers';

/** An action has no body, though some clients label it as JSON all the same. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parse(request, body.toString() || '{}', done),
  );
}

async function publishReference(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Diwan', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

/** Fastify with all that routes share: validation, errors, headers, compression and the reference. */
export async function createApp(
  settings: Settings,
  log: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    trustProxy: settings.trustProxy,
    bodyLimit: limits.jsonBytes,
    frameworkErrors: handleError,
  });
  app.decorateRequest('viewer');
  acceptEmptyJson(app);
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (data) => {
    const result = schema.safeParse(data ?? {}, { reportInput: true });
    if (result.success) return { value: result.data };
    return { error: httpPart === 'params' ? notFound() : new InvalidRequest(result.error.issues) };
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => Promise.reject(notFound()));

  addSecurityHeaders(app, settings.publicUrl);
  // Any origin may call: the token is a header that a foreign page cannot obtain.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH'], maxAge: 7200 });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(rateLimit, { global: false });
  await publishReference(app);
  return app;
}
