import cookieParser from 'cookie-parser';
import { Router, type ErrorRequestHandler, type Request, type Response } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { fromNoon, idSchema, RuleError } from '../../../domain';
import type { Backend } from '../config/backend';
import { InputError, isRefusal } from '../input/InputError';
import { faultOf } from '../middleware/errors';
import { reachOf, type Actor } from '../services/scope';
import { formTokenFor, isOwnForm, signedInActor } from './cookies';
import type { Guest, Handlers, Page, Reply, Visit } from './page';
import { PAGES } from './pages';
import { problemView } from './pages/problem';
import { signInPath } from './pages/signIn';
import { actOnce } from './repeats';
import { sendReply } from './reply';
import { readSubmission } from './submission';
import { STYLESHEET } from './view/stylesheet';

const POLICY = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    imgSrc: ["'self'", 'data:'],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

const STALE_FORM = 'Nothing was changed, because this form was too old or came from another site. Send it again.';

function guestOf(backend: Backend, request: Request, response: Response, actor?: Actor): Guest {
  const exchange = { backend, request, response };
  const [language = ''] = request.acceptsLanguages();
  return {
    ...exchange,
    id: String(request.params.id ?? ''),
    today: fromNoon(new Date(backend.now())),
    locale: /^[a-z]{2,3}(-[a-z]{2})?(?![a-z])/i.exec(language)?.[0] ?? 'en',
    formToken: formTokenFor(exchange, actor),
  };
}

async function visitOf(backend: Backend, request: Request, response: Response): Promise<Guest | Visit> {
  const actor = await signedInActor({ backend, request, response });
  const guest = guestOf(backend, request, response, actor);
  return actor ? { ...guest, actor, scope: reachOf(actor) } : guest;
}

async function act<V extends Guest>(page: Handlers<V>, visit: V): Promise<Reply> {
  const { request, response } = visit;
  const form = await readSubmission(request, response, page.takesFile);
  if (!isOwnForm(visit, form.text('token'))) {
    // What a stranger's page sent must not be offered for sending again.
    response.status(403);
    return problemView('The form was not accepted', STALE_FORM, request.originalUrl);
  }
  const action = new Map(Object.entries(page.actions ?? {})).get(form.text('do'));
  try {
    form.checkFaultless();
    if (!action) throw new InputError('This page has no such action.');
    return await actOnce(request.originalUrl, form, () => action(visit, form));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    form.faults.set(error.field ?? '', error.message);
    response.status(error.status);
    visit.refused = form;
    return page.show(visit);
  }
}

const run = <V extends Guest>(page: Handlers<V>, visit: V): Promise<Reply> =>
  visit.request.method === 'POST' ? act(page, visit) : page.show(visit);

async function answer(backend: Backend, page: Page, request: Request, response: Response): Promise<void> {
  if (page.access === 'anyone') {
    const guest = guestOf(backend, request, response);
    return sendReply(guest, await run(page, guest));
  }
  const visit = await visitOf(backend, request, response);
  if (!('actor' in visit)) return sendReply(visit, { to: signInPath(request.originalUrl) });
  if (page.access === 'office' && visit.actor.role !== 'office') throw new RuleError('forbidden');
  if (visit.id && !idSchema.safeParse(visit.id).success) throw new RuleError('not_found');
  return sendReply(visit, await run(page, visit));
}

const showProblem =
  (backend: Backend): ErrorRequestHandler =>
  async (error, request, response, _next) => {
    const { code, status, message } = faultOf(error, request);
    if (response.headersSent) return void response.destroy();
    response.status(status);
    // The database may be what failed, so a server error is shown without asking it who is signed in.
    const visit = status >= 500 ? guestOf(backend, request, response) : await visitOf(backend, request, response);
    const view =
      code === 'not_found'
        ? problemView('Not found', 'This page does not exist, or belongs to another account.')
        : problemView('That did not work', message);
    await sendReply(visit, view);
  };

/** Everything under `/web`. */
export function webPages(backend: Backend): Router {
  const router = Router();
  router.get('/style.css', (_request, response) => response.type('css').send(STYLESHEET));
  router.use(POLICY, cookieParser(), (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  for (const page of PAGES) {
    const handle = (request: Request, response: Response) => answer(backend, page, request, response);
    router.get(page.path, handle);
    if (page.actions) router.post(page.path, handle);
  }
  router.use((_request, _response, next) => next(new RuleError('not_found')));
  router.use(showProblem(backend));
  return router;
}
