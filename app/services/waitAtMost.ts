import type { Device } from './device';

/** Resolves when `work` does, or after `ms`. The work goes on either way, and must not reject. */
export function waitAtMost(device: Device, ms: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const cancel = device.later(resolve, ms);
    void work.then(cancel).then(resolve);
  });
}
