import { isDeepStrictEqual } from 'node:util';
import { nanoid } from 'nanoid';
import {
  adjustedVersion,
  judgeWrite,
  parseOrRefuse,
  RuleError,
  versionOfWrite,
  writeMetaSchema,
  type Draft,
  type Records,
  type Stamps,
  type WriteReply,
} from '../../../../domain';
import type { Tx } from '../../config/writeQueue';
import { lookUp } from '../records/find';
import { saveRecord } from '../records/save';
import type { Scope } from '../scope';
import { POLICIES, type WritableResource } from './policies';
import type { Decision, Policy } from './policy';
import { applyOnce, type Outcome } from './repeats';

const hasSameContent = <T extends object>(draft: Draft<T>, stored: T): boolean =>
  isDeepStrictEqual({ ...stored, ...draft }, stored);

/** The server's guesses leave `updatedAt` alone, so that the user's real stop beats them. */
async function saveSideEffects<R extends WritableResource>(
  tx: Tx,
  writer: Scope,
  resource: R,
  { alsoChanged, rivals = [] }: Decision<Records[R]>,
  written: Stamps,
): Promise<void> {
  let original = written;
  for (const draft of alsoChanged) {
    const { id } = draft as Records[R];
    const rival = rivals.find((record) => record.id === id);
    if (!rival && (await lookUp(tx.db, writer, resource, id))) continue;
    original = rival ?? original;
    const stamps = { updatedAt: original.updatedAt, version: adjustedVersion(original.version) };
    await saveRecord(tx, writer, resource, draft, rival, stamps);
  }
}

/** Takes one record from a client, and answers with the record as the server now holds it. */
export async function writeRecord<R extends WritableResource>(
  tx: Tx,
  writer: Required<Scope>,
  resource: R,
  body: unknown,
): Promise<WriteReply<Records[R]>> {
  const policy: Policy<Records[R]> = POLICIES[resource];
  const content = parseOrRefuse(policy.schema, body);
  const meta = parseOrRefuse(writeMetaSchema, body);
  const stored = await lookUp(tx.db, writer, resource, content.id);
  if (stored === 'foreign') throw new RuleError('not_found');

  async function apply(stored: Records[R] | undefined): Promise<Outcome<Records[R]>> {
    const verdict = judgeWrite(meta, stored, tx.now);
    const situation = { tx, writer, stored, verdict, sentAt: judgeWrite(meta, undefined, tx.now).updatedAt };
    const sent = policy.complete(content, situation);
    if (stored && meta.changeId === undefined && hasSameContent(sent, stored)) return { record: stored };

    const decision = await policy.admit(sent, situation);
    if (!decision) return { record: stored as Records[R], conflict: { outcome: 'lost' } };
    const record = await saveRecord(tx, writer, resource, decision.record, stored, {
      updatedAt: stored && !verdict.wins ? stored.updatedAt : verdict.updatedAt,
      version: versionOfWrite(meta.changeId ?? nanoid(), decision.adjusted, verdict),
    });
    await saveSideEffects(tx, writer, resource, decision, record);
    if (!verdict.wins) return { record, conflict: { outcome: 'lost' } };
    return { record, conflict: stored && verdict.missedEdit ? { outcome: 'replaced', other: stored } : undefined };
  }

  const identity = { userId: writer.userId, resource, recordId: content.id, meta, content };
  return applyOnce(tx, identity, stored, () => apply(stored));
}
