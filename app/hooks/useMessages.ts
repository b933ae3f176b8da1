import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { isUnreadBy, latestFirst, summariseThreads, type Message, type ThreadSummary } from '../../domain';
import { markRead } from '../services/inboxActions';
import { muteThread, withdrawNotices } from '../services/push';
import { useAttempt } from './useAttempt';
import { useRecentRecords, useScrolledRecords } from './useRecentRecords';
import { useRecord, useTallies } from './useRecords';
import { useUser } from './useSession';

export { sendMessage, sendReply } from '../services/inboxActions';

export function useUnreadCount(): number {
  return Object.values(useTallies('messages') ?? {}).reduce((sum, count) => sum + count, 0);
}

/** Also of a colleague who has left. */
export function useColleagueName(id: string | undefined): string {
  const { t } = useTranslation();
  const colleague = useRecord('users', id);
  return colleague === null ? t('inbox.unknownColleague') : (colleague?.name ?? '');
}

const countThreads = (messages: readonly Message[]): number => new Set(messages.map(({ threadId }) => threadId)).size;

export function useThreads(): { threads: ThreadSummary[]; isLoading: boolean; loadMore: () => void } {
  const { id } = useUser();
  const { records, ...paging } = useScrolledRecords('messages', countThreads);
  return { threads: useMemo(() => summariseThreads(records, id), [records, id]), ...paging };
}

/** The latest first. History is read back only as far as the message that opened the thread. */
export function useThread(threadId: string): { messages: Message[]; isLoading: boolean } {
  const hasStart = useCallback((read: readonly Message[]) => read.some(({ id }) => id === threadId), [threadId]);
  const { records, isLoading } = useRecentRecords('messages', hasStart);
  const messages = useMemo(
    () => records.filter((message) => message.threadId === threadId).sort(latestFirst),
    [records, threadId],
  );
  return { messages, isLoading };
}

/** A screen stays mounted under another, and while the app is in the background. */
function useIsInSight(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return useIsFocused() && appState !== 'background';
}

/** Marks a thread's messages read while the user can see them. */
export function useReading(threadId: string, messages: readonly Message[]): void {
  const attempt = useAttempt();
  const user = useUser();
  const isInSight = useIsInSight();
  // As text, so that a failed write, which changes no id, does not start another.
  const unread = messages.flatMap((message) => (isUnreadBy(message, user.id) ? message.id : [])).join(' ');

  useEffect(() => (isInSight ? muteThread(threadId) : undefined), [isInSight, threadId]);
  useEffect(() => {
    if (!isInSight || !unread) return;
    const ids = unread.split(' ');
    withdrawNotices(ids);
    void attempt(markRead(ids));
  }, [isInSight, unread, attempt]);
}
