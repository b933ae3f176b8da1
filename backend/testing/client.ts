import axios from 'axios';

/** A JSON client that, like the app, refreshes once after a 401. It never throws on a status. */
export function createClient(url: string, tokens?: { accessToken: string; refreshToken: string }) {
  const http = axios.create({ baseURL: url, proxy: false, validateStatus: null, maxRedirects: 0 });

  async function request(method: string, path: string, data?: unknown, headers = {}, responseType?: 'arraybuffer') {
    const attempt = () => {
      const authorization = tokens && { Authorization: `Bearer ${tokens.accessToken}` };
      return http.request({ method, url: path, data, responseType, headers: { ...authorization, ...headers } });
    };
    let response = await attempt();
    if (response.status === 401 && tokens) {
      const refreshed = await http.post('/auth/refresh', { refreshToken: tokens.refreshToken });
      if (refreshed.status === 200) {
        tokens = refreshed.data;
        response = await attempt();
      }
    }
    return { status: response.status, body: response.data, headers: response.headers };
  }

  /** The reply's body. Throws unless the status is 200, so that a set-up step cannot fail unseen. */
  async function must(method: string, path: string, data?: unknown) {
    const { status, body } = await request(method, path, data);
    if (status !== 200) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return {
    request,
    must,
    get: (path: string) => request('get', path),
    post: (path: string, data?: unknown) => request('post', path, data),
    put: (path: string, data?: unknown) => request('put', path, data),
    download: (path: string) => request('get', path, undefined, {}, 'arraybuffer'),
    /** Every record of a resource, deleted ones too. */
    async list(resource: string) {
      const items: unknown[] = [];
      for (let page = { items: [], cursor: '', hasMore: true }; page.hasMore; items.push(...page.items)) {
        page = await must('get', `/${resource}?updatedSince=${page.cursor}`);
      }
      return items;
    },
    upload(receiptId: string, image: Buffer, field = 'image') {
      const boundary = 'part-boundary-7f3a91c4';
      const head = `--${boundary}\r\nContent-Disposition: form-data; name="${field}"; filename="scan.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`;
      const form = Buffer.concat([Buffer.from(head), image, Buffer.from(`\r\n--${boundary}--\r\n`)]);
      const headers = { 'Content-Type': `multipart/form-data; boundary=${boundary}` };
      return request('post', `/receipts/${receiptId}/image`, form, headers);
    },
  };
}

export type Client = ReturnType<typeof createClient>;

export async function signIn(url: string, credentials: { workspaceId: string; email: string; password: string }) {
  const { user, ...tokens } = await createClient(url).must('post', '/auth/login', credentials);
  return { id: user.id as string, user, credentials, tokens, api: createClient(url, tokens) };
}

export type TestUser = Awaited<ReturnType<typeof signIn>>;
