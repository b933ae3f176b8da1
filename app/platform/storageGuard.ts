import type { StorageGuard } from './keyValue';

/** A phone runs one copy of the app, and its background task shares that copy. */
export const storageGuard: StorageGuard = {
  exclusively: (task) => task(false),
  announceWrite: () => undefined,
  onWriteElsewhere: () => () => undefined,
};
