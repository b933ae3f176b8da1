import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { RuleError, type Reader } from '../../domain';
import { toastError } from '../context/toast';
import { PhotoDesk, type DeskState } from '../services/photoDesk';
import { discardScan } from '../services/uploads/receiptActions';
import type { Session } from '../services/session';
import { useScanner, type PhotoSource } from './useScanner';
import { useSession } from './useSession';

export type { PhotoDesk } from '../services/photoDesk';

async function storedUri({ uploads: { unsent } }: Session, id: string): Promise<string> {
  const name = await unsent.newestOf(id);
  if (!name) throw new RuleError('not_found');
  return unsent.folder.uriOf(name);
}

interface PhotoWork {
  desk: PhotoDesk;
  /** Why there is no photo: only another device has it, or the file cannot be opened. */
  lack: 'elsewhere' | 'broken' | null;
  /** Replaces the photo, and gives the id that the new one is stored under. */
  retake: (source: PhotoSource) => Promise<string | null>;
}

/** Opens the photo that is stored under `id` when the form appears: a new scan, or a draft's image. */
export function usePhotoDesk(id: string, isNew: boolean, reader: Reader): PhotoWork {
  const session = useSession();
  const scan = useScanner();
  const [first] = useState(() => ({ id, isNew, desk: new PhotoDesk(reader) }));
  const [lack, setLack] = useState<PhotoWork['lack']>(null);
  const { desk } = first;

  useEffect(() => {
    const stored = storedUri(session, first.id);
    (first.isNew ? desk.scan(stored) : desk.show(stored)).catch((error: unknown) =>
      setLack(error instanceof RuleError && error.code === 'not_found' ? 'elsewhere' : 'broken'),
    );
    return () => void desk.close();
  }, [session, first, desk]);

  async function retake(source: PhotoSource): Promise<string | null> {
    const scanId = await scan(source);
    if (!scanId) return null;
    try {
      await desk.scan(storedUri(session, scanId));
      setLack(null);
      return scanId;
    } catch (error) {
      toastError(error);
      await discardScan(session, scanId).catch(() => undefined);
      return null;
    }
  }

  return { desk, lack, retake };
}

export const useDesk = <T>(desk: PhotoDesk, select: (state: DeskState) => T): T => useStore(desk.state, select);
