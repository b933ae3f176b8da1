import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';
import { useStore } from 'zustand';
import type { Receipt } from '../../domain';
import type { Photo } from '../platform/photo';
import type { ImageSize } from '../services/uploads/serverImages';
import type { UnsentImage } from '../store/unsentImages';
import { useSession } from './useSession';

export type { Photo } from '../platform/photo';
export type { UnsentImage } from '../store/unsentImages';

const RETRY_MS = 15_000;

export const useUnsentImages = (): readonly UnsentImage[] =>
  useStore(useSession().uploads.state, ({ images }) => images);

export const useUnsentImage = (id: string): UnsentImage | undefined =>
  useStore(useSession().uploads.state, ({ images }) => images.find((image) => image.id === id));

/** From 0 to 1 while this receipt's image is on its way, else null. */
export const useUploadProgress = (id: string): number | null =>
  useStore(useSession().uploads.state, ({ sending }) => (sending?.id === id ? sending.share : null));

const measured = (uri: string): Promise<Photo> =>
  new Promise((resolve, reject) => Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject));

/** A receipt's image from this device or the server. `elsewhere`: only the device that scanned it has it. */
export function useReceiptImage(receipt: Receipt, size: ImageSize): Photo | 'loading' | 'offline' | 'elsewhere' {
  const { uploads, saved } = useSession();
  const name = useUnsentImage(receipt.id)?.name;
  const exists = Boolean(name ?? receipt.remoteImageKey);
  const { data, isError } = useQuery({
    queryKey: ['receipt-image', saved.id, receipt.id, name ?? size],
    queryFn: () =>
      name ? uploads.unsent.folder.uriOf(name).then(measured) : uploads.uploaded.open(receipt.id, size, measured),
    enabled: exists,
    // The local file stays on show while the server's copy is fetched.
    placeholderData: keepPreviousData,
    retry: false,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
    gcTime: 0,
  });
  if (!exists) return 'elsewhere';
  return data ?? (isError ? 'offline' : 'loading');
}
