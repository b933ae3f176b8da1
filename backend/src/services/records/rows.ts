import { isOpen, isRunning, type Records, type ResourceName } from '../../../../domain';
import type { RecordRow } from '../../config/tables';

interface Keys {
  owner?: string;
  recipient?: string;
  day?: string | null;
  unfinished?: boolean;
}

/** What each resource is looked up by. */
const KEYS: { [R in ResourceName]: (record: Records[R]) => Keys } = {
  me: (user) => ({ owner: user.id }),
  users: () => ({}),
  projects: () => ({}),
  tasks: () => ({}),
  'public-holidays': (holiday) => ({ day: holiday.date }),
  'holiday-account': (account) => ({ owner: account.userId }),
  'time-entries': (entry) => ({ owner: entry.userId, day: entry.date, unfinished: isRunning(entry) }),
  presence: (presence) => ({ owner: presence.userId, day: presence.date, unfinished: isOpen(presence) }),
  absences: (request) => ({ owner: request.userId, day: request.endDate, unfinished: request.status === 'pending' }),
  receipts: (receipt) => ({
    owner: receipt.userId,
    day: receipt.date ?? receipt.createdAt.slice(0, 10),
    unfinished: receipt.state === 'pending_web',
  }),
  messages: (message) => ({ owner: message.fromUserId, recipient: message.toUserId }),
  todos: (todo) => ({ owner: todo.userId }),
};

export function rowOf<R extends ResourceName>(workspaceId: string, resource: R, record: Records[R]): RecordRow {
  const { owner = null, recipient = null, day = null, unfinished = false } = KEYS[resource](record);
  return {
    resource,
    id: record.id,
    workspace_id: workspaceId,
    owner_id: owner,
    recipient_id: recipient === owner ? null : recipient,
    day: record.deleted ? null : day,
    unfinished: unfinished && !record.deleted ? 1 : 0,
    stored_at: Date.parse(record.storedAt),
    body: JSON.stringify(record),
  };
}
