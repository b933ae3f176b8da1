import { useEffect } from 'react';
import { create } from 'zustand';
import { primePermission } from '../context/confirm';
import { toast, toastError } from '../context/toast';
import { i18n } from '../locales';
import { onForeground } from '../platform/appEvents';
import { askForCamera, cameraAccess, photoLeftBehind, takePhoto, type PhotoSource } from '../platform/camera';
import { photoEditor } from '../platform/photoEditor';
import { textRecognizer } from '../platform/textRecognizer';
import type { Session } from '../services/session';
import { keepScan } from '../services/uploads/receiptActions';
import { useSession } from './useSession';

export type { PhotoSource } from '../platform/camera';
export { openSystemSettings } from '../platform/links';

const DOUBLE_TAP_MS = 600;

const useCamera = create(() => ({ isRefused: false }));

async function checkCamera(): ReturnType<typeof cameraAccess> {
  const access = await cameraAccess();
  useCamera.setState({ isRefused: access === 'refused' || access === 'blocked' });
  return access;
}

async function mayUseCamera(): Promise<boolean> {
  const access = await checkCamera();
  if (access === 'granted') return true;
  const primer = { title: i18n.t('receipts.camera.title'), message: i18n.t('receipts.camera.why') };
  if (access === 'unasked' && !(await primePermission({ ...primer, icon: 'camera-outline' }))) return false;
  if (access !== 'blocked' && (await askForCamera())) return true;
  await checkCamera();
  toast({ message: i18n.t('receipts.camera.refused'), tone: 'amber' });
  return false;
}

async function keep(session: Session, uri: string | null): Promise<string | null> {
  if (!uri) return null;
  const id = await keepScan(session, await photoEditor.bytesOf(uri));
  photoEditor.discard(uri);
  return id;
}

const showFailure = (error: unknown): null => (toastError(error), null);

let isJustTapped = false;

/** Takes or imports a photo and stores it. Gives the scan's id, or null after a cancel or a failure that it has shown. */
export function useScanner(): (source: PhotoSource) => Promise<string | null> {
  const session = useSession();
  async function scan(source: PhotoSource): Promise<string | null> {
    // Not a flag that lasts until the picker answers, because some browsers never report a cancel.
    if (isJustTapped) return null;
    isJustTapped = true;
    const timer = setTimeout(() => (isJustTapped = false), DOUBLE_TAP_MS);
    try {
      if (source === 'camera' && !(await mayUseCamera())) return null;
      textRecognizer.prepare();
      return await keep(session, await takePhoto(source));
    } finally {
      clearTimeout(timer);
      isJustTapped = false;
    }
  }
  return (source) => scan(source).catch(showFailure);
}

/** Looks again after each return from the system's settings. */
export function useIsCameraRefused(): boolean {
  useEffect(() => {
    const check = (): void => void checkCamera().catch(() => undefined);
    check();
    return onForeground(check);
  }, []);
  return useCamera(({ isRefused }) => isRefused);
}

/** Stores a photo that Android delivered to an app that it had meanwhile restarted. */
export function usePhotoLeftBehind(onScan: (id: string) => void): void {
  const session = useSession();
  useEffect(() => {
    photoLeftBehind()
      .then((uri) => keep(session, uri))
      .then((id) => id && onScan(id), toastError);
  }, [session, onScan]);
}
