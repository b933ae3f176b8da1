import type { Instant } from '../dates';
import { RuleError } from '../faults';
import type { Draft, Message } from '../records';
import type { Admission, Verdict } from './versions';

export interface MessageWrite {
  sent: Draft<Message>;
  stored: Draft<Message> | undefined;
  verdict: Verdict;
  writerId: string;
  now: Instant;
}

const FIXED_ONCE_SENT = ['body', 'toUserId', 'threadId', 'deleted'] as const;

/** What to store for a message, or null to keep what is stored. Once sent, only its recipient's `readAt` changes. */
export function admitMessage({ sent, stored, verdict, writerId, now }: MessageWrite): Admission<Draft<Message>> | null {
  if (!stored) {
    // A clock that is ahead must not keep a message at the top of an inbox.
    const sentAt = sent.sentAt > now ? now : sent.sentAt;
    const adjusted = sentAt !== sent.sentAt || sent.readAt !== null;
    return { record: { ...sent, sentAt, readAt: null }, adjusted, alsoChanged: [] };
  }
  const altered = FIXED_ONCE_SENT.find((field) => sent[field] !== stored[field]);
  if (altered) throw new RuleError('message_locked', altered);
  if (!verdict.wins || writerId !== stored.toUserId) return null;
  return { record: { ...stored, readAt: sent.readAt }, adjusted: false, alsoChanged: [] };
}
