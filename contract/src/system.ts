import * as z from 'zod';
import type { Routes } from './route';

export const systemRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    open: true,
    response: z.object({ status: z.literal('ok'), demo: z.boolean() }),
  },
} as const satisfies Routes;
