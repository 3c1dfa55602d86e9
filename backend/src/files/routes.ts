import { fileRoutes } from '@diwan/contract/files';
import multipart from '@fastify/multipart';
import type { Feature } from '../core/http/api';
import { FileStorage } from '../gateways/storage';
import { listFiles, readFile, sendFile } from './reading';
import { removeIfUnused, sweep, sweepJob, unusedFolderJob } from './sweep';
import { upload } from './upload';

export const filesFeature: Feature = async ({ app, route, services }) => {
  const storage = new FileStorage(services.settings.dataDir);
  await app.register(multipart);

  route(fileRoutes.list, (context, { query }) => listFiles(context, query));
  route(fileRoutes.read, (context, { id }) => readFile(context, id));
  route(fileRoutes.upload, (context, { request }) => upload(context, storage, request));
  for (const wanted of ['content', 'thumbnail', 'picture'] as const) {
    route(
      fileRoutes[wanted],
      (context, { id, reply }) => sendFile(context, storage, { id, reply, wanted }),
      { compress: false },
    );
  }

  services.jobs.work(sweepJob, () => sweep(services, storage));
  services.jobs.work(unusedFolderJob, ({ key }) => removeIfUnused(services, storage, key));
};
