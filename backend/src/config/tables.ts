import type { Kysely } from 'kysely';
import type { Instant, ResourceName, User } from '../../../domain';

/** Both databases store a boolean as 0 or 1. A moment that is a number counts milliseconds since 1970. */
type Flag = 0 | 1;

/** A synced record. `body` is its JSON as the API sends it; the other columns only serve look-ups. */
export interface RecordRow {
  resource: ResourceName;
  id: string;
  workspace_id: string;
  /** Null where the whole workspace reads the record. */
  owner_id: string | null;
  /** A message's second reader. */
  recipient_id: string | null;
  /** The day under which an undeleted record is found. */
  day: string | null;
  /** A running timer, an open presence, a pending request or a receipt that waits on the web. */
  unfinished: Flag;
  stored_at: number;
  body: string;
}

export interface Tables {
  /** One row. Every write locks it, so stamps are committed in their own order. */
  server_state: { last_stamp: number; secret: string };
  workspaces: { id: string; name: string; is_demo: Flag };
  accounts: {
    id: string;
    workspace_id: string;
    email: string;
    password_hash: string;
    role: User['role'];
    active: Flag;
    /** JSON: the latest edits of the user's record, with the profile fields that each changed. */
    profile_edits: string;
  };
  sessions: { id: string; user_id: string; generation: number; expires_at: number };
  failed_attempts: { account: string; address: string; at: number };
  records: RecordRow;
  /** The newest `stored_at` of each resource, for a user or for a whole workspace. */
  cursors: { reader: string; resource: ResourceName; cursor: Instant };
  seen_changes: {
    user_id: string;
    resource: ResourceName;
    record_id: string;
    change_id: string;
    conflict: string | null;
  };
  receipt_images: { resource: 'receipts'; receipt_id: string; thumb: Buffer; full: Buffer };
}

export type Database = Kysely<Tables>;
