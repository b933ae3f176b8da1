import type { Tokens, User } from '../../domain';
import type { Secrets } from '../platform/secrets';
import { reportFailure } from './jsonStorage';

export interface SavedSession {
  /** Names one sign-in, so that its tokens are never mistaken for those of the next. */
  id: string;
  server: string;
  user: User;
  expired: boolean;
}

export const SESSION_KEY = 'session';

/** Where one user's data lives in each storage. */
export const folderOf = ({ server, user }: SavedSession): string =>
  [server, user.workspaceId, user.id].map(encodeURIComponent).join('/');

const TOKEN_KEYS = { refreshToken: 'tth.refreshToken', accessToken: 'tth.accessToken' } as const;

/** One sign-in's tokens in the secure store. A failed read rejects, and never means "signed out". */
export class TokenVault {
  constructor(
    private readonly secrets: Secrets,
    private readonly sessionId: string,
  ) {}

  async read(name: keyof Tokens): Promise<string | null> {
    const [owner, token] = (await this.secrets.getItem(TOKEN_KEYS[name]))?.split(' ') ?? [];
    return owner === this.sessionId && token ? token : null;
  }

  async write(tokens: Tokens): Promise<void> {
    for (const name of ['refreshToken', 'accessToken'] as const) {
      await this.secrets.setItem(TOKEN_KEYS[name], `${this.sessionId} ${tokens[name]}`).catch(reportFailure);
    }
  }
}

export async function clearTokens(secrets: Secrets): Promise<void> {
  await Promise.all(Object.values(TOKEN_KEYS).map((key) => secrets.removeItem(key)));
}
