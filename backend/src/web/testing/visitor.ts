import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

const unescaped = (markup) => markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

/** Uses the pages as a browser would: it keeps cookies, follows redirects and sends each form with its token. */
export function createVisitor(url, headers = {}) {
  const cookies = new Map();

  async function request(path, init = {}) {
    const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const response = await fetch(url + path, {
      ...init,
      redirect: 'manual',
      headers: { ...headers, ...init.headers, cookie },
    });
    const setCookies = response.headers.getSetCookie();
    for (const line of setCookies) cookies.set(...line.split(';')[0].split('='));
    if (response.status === 303) {
      const next = await request(response.headers.get('location'));
      return { ...next, setCookies: [...setCookies, ...next.setCookies] };
    }
    const markup = Buffer.from(await response.arrayBuffer()).toString();
    const find = (pattern) => unescaped(pattern.exec(markup)?.[1] ?? '').trim();
    return {
      path,
      status: response.status,
      headers: response.headers,
      setCookies,
      markup,
      text: unescaped(markup.replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' '),
      value: (name) => find(new RegExp(`name="${name}"[^>]*value="([^"]*)"`)),
      /** The message shown at a field. */
      fault: (name) => find(new RegExp(`class="error" id="[^"]*-${name}-error"[^>]*>([^<]*)`)),
    };
  }

  function post(path, fields, init = {}) {
    if (!path.endsWith('/import')) return request(path, { ...init, method: 'POST', body: new URLSearchParams(fields) });
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.set(name, value);
    return request(path, { ...init, method: 'POST', body });
  }

  const token = async (path = '/web/receipts') => (await request(path)).value('token');

  /** Presses the button `action` of the form `form`, which is named after it unless given. */
  const send = async (path, action, fields = {}) =>
    post(path, { token: await token(path), showing: randomUUID(), form: action, do: action, ...fields });

  return {
    cookies,
    get: request,
    post,
    token,
    send,
    signIn: ({ credentials }, path = '/web/sign-in') => send(path, 'signIn', { form: 'sign-in', ...credentials }),
  };
}

export async function visitAs(url, user) {
  const visitor = createVisitor(url);
  await visitor.signIn(user);
  return visitor;
}

const blankPaper = () =>
  sharp({ create: { width: 60, height: 90, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

/** A receipt as the app leaves it for the web. */
export async function uploadReceipt({ api }, fields = {}, image = undefined) {
  const draft = { id: randomUUID(), title: 'Taxi', date: '2020-03-04', amount: '23.40', currency: 'EUR', ...fields };
  await api.must('post', '/receipts', draft);
  const { body } = await api.upload(draft.id, image ?? (await blankPaper()));
  return { ...body, path: `/web/receipts/${draft.id}` };
}
