import { createHash } from 'node:crypto';
import type { Reply } from './page';
import type { Submission } from './submission';

const KEPT_MS = 10_000;

const replies = new Map<string, Promise<Reply>>();

/**
 * A double click sends a form twice, and the browser shows only the second reply. That one must neither act again nor
 * lose what the first had to show, such as new passwords. Each showing of a form has a field that tells it from others.
 */
export function actOnce(path: string, form: Submission, act: () => Promise<Reply>): Promise<Reply> {
  const key = createHash('sha256')
    .update(JSON.stringify([path, form.fields]))
    .update(form.file ?? '')
    .digest('base64url');
  const earlier = replies.get(key);
  if (earlier) return earlier;
  const reply = act();
  replies.set(key, reply);
  reply.then(
    () => setTimeout(() => replies.delete(key), KEPT_MS).unref(),
    () => replies.delete(key),
  );
  return reply;
}
