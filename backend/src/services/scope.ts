import { RESOURCES, type ResourceName, type User } from '../../../domain';
import type { RecordRow } from '../config/tables';

/** Whose records a service may touch: one user's, or without `userId` those of the whole workspace. */
export interface Scope {
  workspaceId: string;
  userId?: string;
}

/** Who makes a request. As a scope, it is what the app's routes may touch, whatever the role. */
export interface Actor extends Required<Scope> {
  role: User['role'];
  sessionId: string;
}

export const wholeWorkspace = ({ workspaceId }: Scope): Scope => ({ workspaceId });

/** The office reaches everyone's records, an employee only their own. */
export const reachOf = (actor: Actor): Scope => (actor.role === 'office' ? wholeWorkspace(actor) : actor);

export const isShared = (resource: ResourceName): boolean => RESOURCES[resource].audience === 'workspace';

export type Readers = Pick<RecordRow, 'workspace_id' | 'owner_id' | 'recipient_id'>;

export const isWithin = ({ workspaceId, userId }: Scope, row: Readers): boolean =>
  row.workspace_id === workspaceId &&
  (userId === undefined || row.owner_id === null || row.owner_id === userId || row.recipient_id === userId);

/** A workspace's name among the readers of `cursors`. No user id holds an "@". */
export const WORKSPACE_READER_PREFIX = '@';
