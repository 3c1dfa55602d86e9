import type { FastifyInstance } from 'fastify';
import helmet, { type HelmetOptions } from 'helmet';

const self = "'self'";

function optionsFor(publicUrl: string): HelmetOptions {
  const overTls = publicUrl.startsWith('https:');
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        // pdf.js decodes some images with WebAssembly.
        scriptSrc: [self, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: [self, "'unsafe-inline'"],
        // Files need the token, so the app fetches them and shows them from memory.
        imgSrc: [self, 'blob:', 'data:'],
        fontSrc: [self, 'data:'],
        connectSrc: [self, 'blob:', 'data:'],
        workerSrc: [self, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [self],
        frameAncestors: ["'none'"],
      },
    },
    frameguard: { action: 'deny' },
    // Other hosts under the agency's domain are not ours to bind to TLS.
    strictTransportSecurity: overTls && { includeSubDomains: false },
  };
}

/** Fastify's own plugin would read the options anew for every request. */
export function addSecurityHeaders(app: FastifyInstance, publicUrl: string): void {
  const setHeaders = helmet(optionsFor(publicUrl));
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
