import type { StorageGuard } from './keyValue';

const NAME = 'tth-storage';
const channel = new BroadcastChannel(NAME);
let changedElsewhere = false;
channel.addEventListener('message', () => {
  changedElsewhere = true;
});

export const storageGuard: StorageGuard = {
  exclusively(task) {
    const run = (): ReturnType<typeof task> => {
      const changed = changedElsewhere;
      changedElsewhere = false;
      return task(changed);
    };
    // Browsers offer locks on HTTPS and loopback only.
    return isSecureContext ? navigator.locks.request(NAME, run) : run();
  },
  announceWrite: () => channel.postMessage(null),
  onWriteElsewhere(listener) {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
