import { shelfOf, versionToTake, type Records, type ResourceName, type WriteReply } from '../../domain';
import type { LocalStore } from '../store/localStore';
import { recordKey, type Change } from '../store/outbox';
import type { ApiClient } from './apiClient';
import { isFinal } from './http';

async function settle<R extends ResourceName>(
  store: LocalStore,
  change: Change<R>,
  reply: WriteReply<Records[R]>,
): Promise<void> {
  const { resource } = change;
  const { conflict, ...fields } = reply;
  const record = fields as unknown as Records[R];
  await store.update(async (touch) => {
    touch(resource);
    const { outbox } = store;
    if (!outbox.has(change)) return;
    await store.confirmed(resource).acceptReply(record);
    // A later change to the record carries a lost edit along, and gets its own verdict.
    const isLastWord = outbox.historyOf(change).pop()?.record.version === change.record.version;
    const other = conflict?.outcome === 'replaced' ? conflict.other : isLastWord ? change.record : undefined;
    if (conflict && other && versionToTake(resource, other, record)) {
      const shelf = shelfOf(resource, record);
      await outbox.addConflict({ id: change.record.version, resource, outcome: conflict.outcome, other, shelf });
    }
    await outbox.release(change);
  });
}

/**
 * Replays the queue in order. A record that fails holds up only its own later changes.
 * Returns the first failure that is worth a retry, and throws when the server does not answer at all.
 */
export async function pushChanges(store: LocalStore, api: ApiClient): Promise<unknown> {
  const failed: { change: Change; error: unknown }[] = [];
  const isDue = (change: Change): boolean =>
    !change.refusal && !failed.some((failure) => recordKey(failure.change) === recordKey(change));

  for (let change = store.outbox.changes.find(isDue); change; change = store.outbox.changes.find(isDue)) {
    const sent = change;
    try {
      await settle(store, sent, await api.push(sent.resource, sent.record, store.outbox.baseVersionOf(sent)));
    } catch (error) {
      // With an earlier change missing, such as the delete that makes room, a refusal may be false.
      const overtook = failed.some((failure) => failure.change.resource === sent.resource);
      if (isFinal(error) && !overtook) {
        await store.update(async (touch) => {
          touch(sent.resource);
          if (store.outbox.has(sent)) await store.outbox.refuse(sent, error.fault);
        });
      } else {
        failed.push({ change: sent, error });
        await api.changes();
      }
    }
  }
  return failed[0]?.error;
}
