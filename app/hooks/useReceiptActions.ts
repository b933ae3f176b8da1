import { useEffect, useMemo } from 'react';
import { announce } from '../platform/announce';
import { haptics } from '../platform/haptics';
import {
  deleteReceipt,
  discardScan,
  retryUpload,
  saveReceipt,
  type ReceiptInput,
} from '../services/uploads/receiptActions';
import { useSession } from './useSession';

/** Each rejects with what the caller must show. */
interface ReceiptActions {
  /** `done` is spoken by a screen reader. */
  save: (input: ReceiptInput, done: string) => Promise<void>;
  remove: (id: string) => Promise<void>;
  discardScan: (id: string) => Promise<void>;
  retryUpload: (id: string) => Promise<void>;
}

export function useReceiptActions(): ReceiptActions {
  const session = useSession();
  return useMemo(
    () => ({
      async save(input, done) {
        await saveReceipt(session, input);
        haptics.success();
        announce(done);
      },
      remove: (id) => deleteReceipt(session, id),
      discardScan: (id) => discardScan(session, id),
      retryUpload: (id) => retryUpload(session, id),
    }),
    [session],
  );
}

/** An upload would lock the draft under the user's fingers. */
export function useUploadHold(id: string, isHeld: boolean): void {
  const { uploads } = useSession();
  useEffect(() => (isHeld ? uploads.hold(id) : undefined), [uploads, id, isHeld]);
}

export const useReceiptPage = (id: string): string => `${useSession().saved.server}/web/receipts/${id}`;
