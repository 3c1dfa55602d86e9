import type { HelmetOptions } from 'helmet';
import type { Settings } from '../settings';

const self = "'self'";

export function securityHeaders({ publicUrl }: Settings): HelmetOptions {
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
