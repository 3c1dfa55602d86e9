import { errorBody } from '@diwan/contract/errors';
import { id } from '@diwan/contract/fields';
import type { AnswerOf, InputOf, Route } from '@diwan/contract/route';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import * as z from 'zod';
import type { Context, OpenContext, Services } from '../context';
import type { Viewer } from '../viewer';
import { localeOf } from './locale';

declare module 'fastify' {
  interface FastifyRequest {
    viewer?: Viewer;
  }
  interface FastifyContextConfig {
    contract?: Route;
  }
}

type Handler<R extends Route> = (
  context: R extends { open: true } ? OpenContext : Context,
  input: InputOf<R> & { request: FastifyRequest; reply: FastifyReply },
) => Promise<AnswerOf<R>>;

/** What a feature gets in order to plug itself into the server. */
export interface Api {
  app: FastifyInstance;
  services: Services;
  /** Serves a route of the contract: signed in unless it is open, validated both ways. */
  route: <R extends Route>(route: R, handler: Handler<R>, options?: RouteShorthandOptions) => void;
}

export type Feature = (api: Api) => void | Promise<void>;

function schemaOf(route: Route): object {
  return {
    summary: route.summary,
    tags: [route.path.split('/')[1]],
    security: route.open ? [] : [{ token: [] }],
    ...(route.path.includes(':id') && { params: z.object({ id }) }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: {
      ...(route.response && { [route.status ?? 200]: route.response }),
      '4xx': errorBody,
    },
  };
}

/** Parsing drops any field that the contract does not name, so nothing can leak by accident. */
function serializerFor({ schema }: { schema: unknown }): (answer: unknown) => string {
  const compiled = z.compile(schema as z.ZodType);
  return (answer) => JSON.stringify(compiled.parse(answer));
}

export function createApi(
  app: FastifyInstance,
  services: Services,
  authenticate: (request: FastifyRequest) => Promise<Viewer>,
): Api {
  async function signIn(request: FastifyRequest): Promise<void> {
    request.viewer = await authenticate(request);
  }

  return {
    app,
    services,
    route(route, handler, options = {}) {
      type Arguments = Parameters<typeof handler>;
      app.route<{ Params: { id?: string } }>({
        ...options,
        method: route.method,
        url: route.path,
        schema: schemaOf(route),
        serializerCompiler: serializerFor,
        config: { ...options.config, contract: route },
        onRequest: route.open ? [] : [signIn],
        handler(request, reply) {
          const { viewer, params, query, body } = request;
          const context = { ...services, viewer, locale: localeOf(request) };
          const input: unknown = { id: params.id, query, body, request, reply };
          void reply.status(route.status ?? 200).header('cache-control', 'no-store');
          return handler(context as Arguments[0], input as Arguments[1]);
        },
      });
    },
  };
}
