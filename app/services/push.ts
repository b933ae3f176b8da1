import { enableBackgroundTask } from '../platform/backgroundTask';
import { notifications } from '../platform/notifications';
import { preferences } from '../store/preferences';
import { LocalPushChannel, type PushMessage } from './pushChannel';
import type { Session } from './session';
import { sessions } from './thisDevice';

const channels = new WeakMap<Session, LocalPushChannel>();
let threadOnShow: string | undefined;

// The next person to sign in must not find the last one's messages or reminders.
sessions.state.subscribe(({ status }) => {
  if (status === 'signedOut') void Promise.allSettled([notifications.cancelAll(), enableBackgroundTask(false)]);
});

const noticeIdOf = (messageId: string): string => `message-${messageId}`;

async function notify({ id, title, body, threadId }: PushMessage): Promise<void> {
  if (!preferences.getState().push || (threadId && threadId === threadOnShow)) return;
  await notifications.show({ id: noticeIdOf(id), title, body, payload: threadId ? { threadId } : {} });
}

/** The session's channel. From the first call until the session ends, its messages raise notifications. */
export function pushChannelOf(session: Session): LocalPushChannel {
  const known = channels.get(session);
  if (known) return known;
  const channel = new LocalPushChannel(session, notifications);
  channels.set(session, channel);
  channel.onMessage(notify);
  return channel;
}

/** A thread that the user is looking at needs no notification. Returns how to end that. */
export function muteThread(threadId: string): () => void {
  threadOnShow = threadId;
  return () => {
    if (threadOnShow === threadId) threadOnShow = undefined;
  };
}

export function withdrawNotices(messageIds: readonly string[]): void {
  void Promise.allSettled(messageIds.map((id) => notifications.cancel(noticeIdOf(id))));
}
