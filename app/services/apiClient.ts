import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import {
  RuleError,
  withoutStamps,
  type Changes,
  type Instant,
  type Page,
  type Records,
  type ResourceName,
  type Tokens,
  type WriteReply,
} from '../../domain';
import type { TokenVault } from '../store/savedSession';
import { readReply, Refusal, type Reply, type Send } from './http';

const PAGE_RECORDS = 1_000;
const PAGE_TIMEOUT_MS = 60_000;

// These only tell our server's replies from a stranger's; checking each record in full would slow a long pull.
export const recordShape = z.object({ id: z.string(), storedAt: z.string() });
export const tokensShape = z.object({ accessToken: z.string(), refreshToken: z.string(), user: recordShape });
const pageShape = z.object({ items: z.array(z.unknown()), cursor: z.string(), hasMore: z.boolean() });
const changesShape = z.object({ cursors: z.record(z.string(), z.string()), serverTime: z.string() });

interface ApiOptions {
  send: Send;
  vault: TokenVault;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  onExpired: () => void;
}

/** One session's requests. */
export class ApiClient {
  private accessToken: string | null = null;
  private refreshing: Promise<string> | null = null;

  constructor(private readonly options: ApiOptions) {}

  /** Runs `attempt` with the access token, and once more after a refresh if it gets a 401. */
  async authorized(attempt: (authorization: string) => Promise<Reply>): Promise<Reply> {
    this.accessToken ??= await this.options.vault.read('accessToken');
    const token = this.accessToken ?? (await this.refreshed(null));
    const reply = await attempt(`Bearer ${token}`);
    return reply.status === 401 ? attempt(`Bearer ${await this.refreshed(token)}`) : reply;
  }

  async request<T>(request: AxiosRequestConfig, shape: z.ZodType): Promise<T> {
    const reply = await this.authorized((Authorization) =>
      this.options.send({ ...request, headers: { Authorization } }),
    );
    return readReply<T>(reply, shape);
  }

  changes(): Promise<Changes> {
    return this.request({ url: '/changes' }, changesShape);
  }

  async pull<R extends ResourceName>(resource: R, updatedSince: Instant): Promise<Page<Records[R]>> {
    if (resource === 'me') {
      const user = await this.request<Records[R]>({ url: '/me' }, recordShape);
      return { items: [user], cursor: user.storedAt, hasMore: false };
    }
    const params = { updatedSince, limit: PAGE_RECORDS };
    return this.request({ url: `/${resource}`, params, timeout: PAGE_TIMEOUT_MS }, pageShape);
  }

  push<R extends ResourceName>(
    resource: R,
    record: Records[R],
    baseVersion: string | null,
  ): Promise<WriteReply<Records[R]>> {
    const data = { ...withoutStamps(record), updatedAt: record.updatedAt, changeId: record.version, baseVersion };
    if (resource === 'me') return this.request({ method: 'PUT', url: '/me', data }, recordShape);
    const target = baseVersion
      ? { method: 'PUT', url: `/${resource}/${record.id}` }
      : { method: 'POST', url: `/${resource}` };
    return this.request({ ...target, data }, recordShape);
  }

  private refreshed(rejectedToken: string | null): Promise<string> {
    if (this.accessToken && this.accessToken !== rejectedToken) return Promise.resolve(this.accessToken);
    this.refreshing ??= this.refresh().finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  private async refresh(): Promise<string> {
    const { send, vault, signal } = this.options;
    const refreshToken = await vault.read('refreshToken');
    if (!refreshToken) return this.expire();
    try {
      const reply = await send({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
      const tokens = readReply<Tokens>(reply, tokensShape);
      if (signal.aborted) throw new RuleError('unauthorized');
      await vault.write(tokens);
      this.accessToken = tokens.accessToken;
      return tokens.accessToken;
    } catch (error) {
      if (error instanceof Refusal && error.status === 401) return this.expire();
      // Whatever else went wrong, it is no verdict on the change that was being sent.
      throw error instanceof Refusal ? new RuleError('unreachable') : error;
    }
  }

  private expire(): never {
    this.options.onExpired();
    throw new RuleError('unauthorized');
  }
}
