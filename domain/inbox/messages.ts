import { toInstant } from '../dates';
import type { Draft, Message } from '../records';
import { stampAfter } from '../sync';

type MessageDraft = Draft<Message>;

export interface ThreadSummary {
  latest: Message;
  hasUnread: boolean;
}

export const isUnreadBy = (message: MessageDraft, userId: string): boolean =>
  message.toUserId === userId && message.readAt === null;

/** The other one of a message's two people. */
export const correspondentOf = (message: MessageDraft, userId: string): string =>
  message.fromUserId === userId ? message.toUserId : message.fromUserId;

export const latestFirst = (a: MessageDraft, b: MessageDraft): number =>
  (a.sentAt === b.sentAt ? a.id < b.id : a.sentAt < b.sentAt) ? 1 : -1;

/** One for each thread, the latest first. */
export function summariseThreads(messages: readonly Message[], userId: string): ThreadSummary[] {
  const threads = new Map<string, ThreadSummary>();
  for (const message of [...messages].sort(latestFirst)) {
    const thread = threads.get(message.threadId) ?? { latest: message, hasUnread: false };
    thread.hasUnread ||= isUnreadBy(message, userId);
    threads.set(message.threadId, thread);
  }
  return [...threads.values()];
}

type Letter = Pick<Message, 'id' | 'fromUserId' | 'body'>;

/** A thread takes the id of its first message. */
export const openingMessage = (letter: Letter, toUserId: string, now: number): MessageDraft => ({
  ...letter,
  body: letter.body.trim(),
  toUserId,
  threadId: letter.id,
  sentAt: toInstant(now),
  readAt: null,
  deleted: false,
});

/** A reply follows what it answers, also on a phone whose clock is slow. */
export const replyTo = (latest: MessageDraft, letter: Letter, now: number): MessageDraft => ({
  ...openingMessage(letter, correspondentOf(latest, letter.fromUserId), now),
  threadId: latest.threadId,
  sentAt: stampAfter(latest.sentAt, now),
});
