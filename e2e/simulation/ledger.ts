import type { ResourceName } from '../../domain';

/** The fields that a user chooses, in groups that the server may take from different edits. */
const CHOICES = {
  'time-entries': [['description'], ['date'], ['seconds', 'startedAt'], ['deleted']],
  presence: [['date', 'from'], ['to'], ['deleted']],
  absences: [['startDate', 'endDate', 'comment', 'status']],
  todos: [['title', 'done', 'deleted']],
  messages: [['body']],
  receipts: [['title', 'deleted']],
};

export const TRACKED = Object.keys(CHOICES) as ResourceName[];

const isGoing = (record) => !record.deleted && (!!record.startedAt || record.to === null);

/** Whether `seen` shows that the choice `fields` of `written` was honoured. */
function honours(written, fields: string[], seen) {
  if (fields.every((field) => written[field] === seen[field])) return true;
  // What two people both deleted is not missed, and neither is an edit to a run that was thrown away.
  if (seen.deleted && (written.deleted || isGoing(written))) return true;
  if (written.status === 'pending') return seen.comment === written.comment;
  // A run may have been ended since, and an end may have been held within a rule for the user to review.
  if (fields.includes('startedAt') && written.startedAt)
    return seen.lastRun?.to >= written.startedAt || seen.lastRun?.from === written.startedAt;
  if (fields.includes('startedAt')) return seen.startedAt ? seen.seconds === written.seconds : seen.needsReview;
  if (fields.includes('to')) return written.to === null || seen.needsReview;
  return false;
}

/**
 * Knows nothing of versions or queues. Every choice that a user made must turn up where a user can see it: in the
 * final record, in a refusal or conflict on show, or in a record that someone then edited or let go of.
 */
export class Ledger {
  readonly written: { resource: ResourceName; record; by: string }[] = [];
  private readonly seen = new Map<string, object[]>();

  wrote(resource: ResourceName, record, by: string) {
    this.written.push({ resource, record, by });
  }

  saw(record) {
    if (record) this.seen.set(record.id, [...(this.seen.get(record.id) ?? []), record]);
  }

  losses() {
    return this.written.flatMap(({ resource, record, by }) =>
      CHOICES[resource]
        .filter((fields) => !(this.seen.get(record.id) ?? []).some((seen) => honours(record, fields, seen)))
        .map((fields) => `${by} lost ${fields} of ${resource} ${JSON.stringify(record)}`),
    );
  }

  /** Server records that nobody made. The server itself may split a shift at midnight. */
  strays(records) {
    const ids = new Set(this.written.map(({ record }) => record.id));
    return records.filter(({ id }) => !ids.has(id) && !ids.has(id.replace(/(-\d{4}-\d\d-\d\d)+$/, '')));
  }
}
