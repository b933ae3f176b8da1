import { isOpen, isRunning, type Presence, type TimeEntry } from '../../../domain';
import { usePinned } from '../useRecords';

export const useRunningEntry = (): TimeEntry | undefined => usePinned('time-entries').find(isRunning);

export const useOpenPresence = (): Presence | undefined => usePinned('presence').find(isOpen);
