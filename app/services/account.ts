import { z } from 'zod';
import { writesOf, type passwordChangeSchema, type User } from '../../domain';
import type { Action } from './actions';
import type { Session } from './session';

export const changeProfile =
  (change: Partial<Pick<User, 'name' | 'locale'>>): Action =>
  ({ user }) =>
    writesOf('me', [{ ...user, ...change }]);

/** Links that carry the old key ask before they run from then on. */
export const resetShortcutKey: Action = ({ user, newId }) => writesOf('me', [{ ...user, shortcutKey: newId() }]);

export async function replacePassword({ api }: Session, data: z.output<typeof passwordChangeSchema>): Promise<void> {
  await api.request({ method: 'POST', url: '/me/password', data }, z.object({}));
}
