import { required } from '../../input/values';
import { addressOf } from '../../middleware/access';
import { closeSession, openSession } from '../../services/auth/sessions';
import { forgetSignIn } from '../cookies';
import { queryOf, type Page } from '../page';
import { button, form } from '../view/form';
import { html } from '../view/html';
import { PRODUCT } from '../view/layout';
import { card } from '../view/parts';

const HOME = '/web/';
/** With no dot, backslash or second slash allowed, it cannot lead out of these pages. */
const OWN_PAGE = /^\/web(\/[\w-]+)+\/?(\?[\w=&-]*)?$/;

export const signInPath = (next: string): string =>
  OWN_PAGE.test(next) ? `/web/sign-in?${new URLSearchParams({ next })}` : '/web/sign-in';

export const signInPage: Page = {
  path: '/sign-in',
  access: 'anyone',
  show: async (guest) => ({
    title: PRODUCT,
    subtitle: queryOf(guest, 'next').startsWith('/web/receipts/')
      ? 'Sign in as you do in the app to finish your receipt.'
      : 'Sign in as you do in the app.',
    body: card(
      null,
      form(guest, { id: 'sign-in' }, (f) => [
        f.input('workspaceId', 'Workspace ID', {
          required: true,
          autocapitalize: 'none',
          autocomplete: 'organization',
        }),
        f.input('email', 'E-mail', {
          required: true,
          inputmode: 'email',
          autocapitalize: 'none',
          autocomplete: 'username',
        }),
        f.input('password', 'Password', { required: true, type: 'password', autocomplete: 'current-password' }),
        html`<div class="buttons wide">${button('signIn', 'Sign in')}</div>`,
      ]),
    ),
  }),
  actions: {
    async signIn(guest, sent) {
      const credentials = sent.read({ workspaceId: required, email: required, password: required });
      const actor = await openSession(guest.backend, credentials, addressOf(guest.request));
      const next = queryOf(guest, 'next');
      return { to: OWN_PAGE.test(next) ? next : HOME, signsIn: actor };
    },
  },
};

export const signOutPage: Page = {
  path: '/sign-out',
  access: 'user',
  show: async () => ({ to: HOME }),
  actions: {
    async signOut(visit) {
      await closeSession(visit.backend, visit.actor.sessionId);
      forgetSignIn(visit);
      return { to: signInPath(HOME), notice: 'You are signed out.' };
    },
  },
};
