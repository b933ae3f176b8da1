import { cacheStorage } from '../platform/cacheStorage';
import { newId } from '../platform/ids';
import { imageFiles } from '../platform/imageFiles';
import { currentMoment } from '../platform/moment';
import { secrets } from '../platform/secrets';
import { storage } from '../platform/storage';
import { storageGuard } from '../platform/storageGuard';
import type { Device } from './device';
import { SessionManager } from './sessionManager';

export const thisDevice: Device = {
  storage,
  cacheStorage,
  storageGuard,
  secrets,
  imageFiles,
  moment: currentMoment,
  newId,
  later(task, ms) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

/** One for the whole app, shared with the background task. */
export const sessions = new SessionManager(thisDevice);
