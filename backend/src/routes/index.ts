import { z } from 'zod';
import { accountRoutes } from './account';
import { officeListRoutes } from './officeLists';
import { officeMoveRoutes } from './officeMoves';
import { receiptRoutes } from './receipts';
import type { Route } from './route';
import { syncRoutes } from './sync';

const health: Route = {
  method: 'get',
  path: '/health',
  summary: 'Answers 200 when the server and its database are ready',
  access: 'anyone',
  reply: z.object({ status: z.literal('ok') }),
  async answer({ backend }) {
    await backend.db.selectFrom('server_state').select('last_stamp').execute();
    return { status: 'ok' };
  },
};

/** The whole JSON API. Express tries routes in order, so the busiest come first. */
export const ROUTES: Route[] = [
  ...syncRoutes,
  ...accountRoutes,
  ...receiptRoutes,
  ...officeListRoutes,
  ...officeMoveRoutes,
  health,
];
