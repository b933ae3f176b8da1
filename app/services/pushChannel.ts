import pLimit from 'p-limit';
import { isUnreadBy, latestFirst, SINGLE_SHELF, type Instant } from '../../domain';
import { i18n } from '../locales';
import type { NotificationPermission, Notifier } from '../platform/notice';
import type { Session } from './session';

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  threadId?: string;
}

/** What a push vendor would have to provide. */
export interface PushChannel {
  /** Asks for permission. Null when notifications are denied. */
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): () => void;
  permission(): Promise<NotificationPermission>;
}

const TOLD_UP_TO = 'push/toldUpTo';
/** After a long absence, the count on the tab tells of the rest. */
const MOST_AT_ONCE = 20;
/** A message written offline can arrive after its month has ended. */
const SHELVES_TO_SEARCH = 2;

/** Push with no vendor: the sync loop's timer and the background task pull, and each new message is told once. */
export class LocalPushChannel implements PushChannel {
  private readonly listeners = new Set<(message: PushMessage) => unknown>();
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly session: Session,
    private readonly notifier: Pick<Notifier, 'permission' | 'requestPermission'>,
  ) {
    // A failed check is made again after the next round.
    const stop = session.sync.state.subscribe(({ syncing }) => syncing || this.check().catch(() => undefined));
    session.signal.addEventListener('abort', stop);
  }

  async register(): Promise<string | null> {
    return (await this.notifier.requestPermission()) === 'granted' ? `local:${this.session.saved.id}` : null;
  }

  onMessage(listener: (message: PushMessage) => unknown): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  permission(): Promise<NotificationPermission> {
    return this.notifier.permission();
  }

  sendTest(): Promise<void> {
    return this.tell({ id: 'test', title: i18n.t('settings.push.testTitle'), body: i18n.t('settings.push.testBody') });
  }

  /** Tells of what has been pulled since the last check, and resolves when the listeners are done. */
  check(): Promise<void> {
    return this.inTurn(async () => {
      for (const message of await this.takeNewMessages()) await this.tell(message);
    });
  }

  private async tell(message: PushMessage): Promise<void> {
    if (!this.session.signal.aborted) await Promise.all([...this.listeners].map((listener) => listener(message)));
  }

  private async takeNewMessages(): Promise<PushMessage[]> {
    const { store, storage, saved } = this.session;
    const { cursor, complete } = store.confirmed('messages');
    const toldUpTo = await storage.read<Instant>(TOLD_UP_TO).catch(() => undefined);
    if (!complete || (toldUpTo !== undefined && cursor <= toldUpTo)) return [];
    // As an update, it cannot write into a folder that a sign-out has just wiped.
    await store.update(() => storage.write(TOLD_UP_TO, cursor));
    // What the first pull brings is history, not news.
    if (toldUpTo === undefined) return [];

    const shelves = store.view('messages').shelves().slice(-SHELVES_TO_SEARCH);
    await Promise.all([store.load('messages', shelves), store.load('users', [SINGLE_SHELF])]);
    return store
      .view('messages')
      .read(shelves)
      .filter(
        (message) => message.storedAt > toldUpTo && message.storedAt <= cursor && isUnreadBy(message, saved.user.id),
      )
      .sort(latestFirst)
      .slice(0, MOST_AT_ONCE)
      .reverse()
      .map(({ id, threadId, fromUserId, body }) => {
        const title = store.view('users').find(fromUserId)?.name ?? i18n.t('inbox.unknownColleague');
        return { id, threadId, title, body };
      });
  }
}
