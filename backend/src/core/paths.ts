import { fileURLToPath } from 'node:url';

// The packaged server is in backend/dist/bin, as deep as this file, so one path serves both.
const fromBackend = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** What the server reads from its own installation. */
export const paths = {
  migrations: fromBackend('migrations'),
  assets: fromBackend('assets'),
  webApp: fromBackend('../frontend/dist'),
};
