import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { paths } from '../paths';
import { notFound } from '../refusal';
import type { Feature } from './api';

const hidden = { schema: { hide: true } };

/** A web build under /app. Any address that is not a file gets its one page. */
export async function serveWebBuild(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  const send = (reply: FastifyReply, file: string): FastifyReply => {
    const fingerprinted = /^(_expo|assets)\//.test(file);
    return reply.sendFile(file, fingerprinted ? { maxAge: '1y', immutable: true } : { maxAge: 0 });
  };
  app.get('/app', hidden, (_request, reply) => send(reply, 'index.html'));
  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const file = request.params['*'];
    if (file.includes('\0')) throw notFound();
    return send(reply, extname(file) ? file : 'index.html');
  });
}

export const webApp: Feature = async ({ app }) => {
  const built = existsSync(paths.webApp);
  app.get('/', hidden, (_request, reply) => reply.redirect(built ? '/app/' : '/docs'));
  if (built) await serveWebBuild(app, paths.webApp);
};
