import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { RuleError } from '../../domain';
import type { Backend } from './config/backend';
import { answerErrors } from './middleware/errors';
import { ROUTES } from './routes';
import { browserBuild } from './routes/browserBuild';
import { handlerOf } from './routes/route';
import { webPages } from './web/router';

export interface AppOptions {
  /** The folder of the app's browser build. */
  webRoot?: string;
  /** The proxies whose `X-Forwarded-*` headers are believed: their number, or their addresses. */
  trustProxy?: number | string;
  /** Other sites whose pages may call the API. */
  corsOrigins?: string[];
}

// Pages set their own policy in place of this one. HTTPS is the proxy's business, and plain HTTP must work on a LAN.
const securityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  strictTransportSecurity: false,
  // These guard only browsers and plug-ins that are long gone, and would go out with every idle sync.
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export function createApp(backend: Backend, { webRoot, trustProxy, corsOrigins }: AppOptions = {}): Express {
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', trustProxy ?? false);
  app.use(securityHeaders);
  if (corsOrigins?.length) app.use(cors({ origin: corsOrigins, exposedHeaders: 'Retry-After', maxAge: 3_600 }));

  for (const route of ROUTES) app[route.method](route.path, handlerOf(backend, route));
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/web', webPages(backend));
  if (webRoot) app.use('/app', browserBuild(webRoot));

  app.use((_request, _response, next) => next(new RuleError('not_found')));
  app.use(answerErrors);
  return app;
}
