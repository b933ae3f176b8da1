import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseOrRefuse, RuleError, signInSchema, type Credentials, type SignInReply } from '../../domain';
import { JsonStorage, skipGarbled, STORAGE_ROOT } from '../store/jsonStorage';
import { clearTokens, SESSION_KEY, TokenVault, type SavedSession } from '../store/savedSession';
import { tokensShape } from './apiClient';
import type { Device } from './device';
import { createSend, readReply } from './http';
import { Session } from './session';
import { waitAtMost } from './waitAtMost';

const LAST_SYNC_WAIT_MS = 8_000;

export type SessionState =
  | { status: 'starting' }
  /** Storage could not be read. Nothing was changed, and `start` may be tried again. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; expired?: SavedSession }
  | { status: 'signedIn'; session: Session };

/** Reads an address as people type it: HTTPS unless they say otherwise, and without the page they copied it from. */
function readServerAddress(typed: string): string {
  const text = typed.trim();
  const address = text.includes('://') ? text : `https://${text}`;
  if (!z.url({ protocol: /^https?$/ }).safeParse(address).success) throw new RuleError('bad_server_address', 'server');
  const { origin, pathname } = new URL(address);
  return origin + pathname.replace(/\/(app|web)(\/.*)?$|\/+$/, '');
}

/** Who is signed in on this device. */
export class SessionManager {
  readonly state: StoreApi<SessionState> = createStore<SessionState>(() => ({ status: 'starting' }));
  private readonly storage: JsonStorage;
  private starting: Promise<void> | null = null;

  constructor(private readonly device: Device) {
    this.storage = new JsonStorage(device.storage, STORAGE_ROOT);
  }

  get session(): Session | undefined {
    const state = this.state.getState();
    return state.status === 'signedIn' ? state.session : undefined;
  }

  /** Opens the stored session, with no network. Later calls share the first. */
  start = (): Promise<void> =>
    (this.starting ??= this.restore().catch(() => {
      this.starting = null;
      this.show({ status: 'unreadable' });
    }));

  signIn = async (credentials: Credentials, serverAddress: string): Promise<void> => {
    const server = readServerAddress(serverAddress);
    const data = parseOrRefuse(signInSchema, credentials);
    const reply = await createSend(this.device, server)({ method: 'POST', url: '/auth/login', data });
    const { user, ...tokens } = readReply<SignInReply>(reply, tokensShape);
    const saved = { id: this.device.newId(), server, user, expired: false };
    await new TokenVault(this.device.secrets, saved.id).write(tokens);
    await this.storage.write(SESSION_KEY, saved);
    await this.open(saved);
  };

  /** Tries to sync, and tells how many things signing out would then discard. */
  prepareSignOut = async (): Promise<number> => {
    const { session } = this;
    if (!session || session.unsyncedCount() === 0) return 0;
    await waitAtMost(this.device, LAST_SYNC_WAIT_MS, session.flush());
    return session.unsyncedCount();
  };

  signOut = async (): Promise<void> => {
    const { session } = this;
    if (!session) return;
    const refreshToken = await session.vault.read('refreshToken').catch(() => null);
    await session.close();
    // The tokens are deleted here either way, so an unreachable server need not keep the user waiting.
    const logout = { method: 'POST', url: '/auth/logout', data: { refreshToken } };
    createSend(this.device, session.saved.server)(logout).catch(() => undefined);
    try {
      await clearTokens(this.device.secrets);
      await session.wipe();
      await this.storage.remove(SESSION_KEY);
    } finally {
      this.show({ status: 'signedOut' });
    }
  };

  private async restore(): Promise<void> {
    const saved = await this.storage.read<SavedSession>(SESSION_KEY).catch(skipGarbled);
    if (saved && !saved.expired) return this.open(saved);
    // iOS keeps the keychain across a reinstall.
    await clearTokens(this.device.secrets).catch(() => undefined);
    this.show({ status: 'signedOut', expired: saved });
  }

  private async open(saved: SavedSession): Promise<void> {
    await this.session?.close();
    const session: Session = new Session(saved, this.device, () => void this.expire(session));
    await session.open();
    if (!session.signal.aborted) this.show({ status: 'signedIn', session });
  }

  /** Keeps the user's data for their return. */
  private async expire(session: Session): Promise<void> {
    if (session.signal.aborted) return;
    await session.close();
    const expired = { ...session.saved, expired: true };
    try {
      const saved = await this.storage.read<SavedSession>(SESSION_KEY);
      if (saved?.id === expired.id) await this.storage.write(SESSION_KEY, expired);
    } catch {
      // Unmarked, the session opens once more and the server refuses it again.
    }
    this.show({ status: 'signedOut', expired });
  }

  private show(state: SessionState): void {
    this.state.setState(state, true);
  }
}
