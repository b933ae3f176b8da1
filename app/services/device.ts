import type { AxiosAdapter } from 'axios';
import type { Moment } from '../../domain';
import type { ImageFiles } from '../platform/imageFolder';
import type { KeyValue, StorageGuard } from '../platform/keyValue';
import type { Secrets } from '../platform/secrets';

/** All that the services need from the device they run on. */
export interface Device {
  storage: KeyValue;
  cacheStorage: KeyValue;
  storageGuard: StorageGuard;
  secrets: Secrets;
  imageFiles: ImageFiles;
  moment: () => Moment;
  newId: () => string;
  /** Runs `task` after `ms`, and returns how to cancel that. */
  later: (task: () => void, ms: number) => () => void;
  /** Carries requests in place of the network stack. */
  httpAdapter?: AxiosAdapter;
}
