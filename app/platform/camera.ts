import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { RuleError } from '../../domain';

export type PhotoSource = 'camera' | 'library';

/** `refused` can be asked again; only the system's settings lift `blocked`. */
export type CameraAccess = 'granted' | 'unasked' | 'refused' | 'blocked';

// The system's own editor is left off: on iOS it is always square, which would cut a long receipt.
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

const uriOf = (result: ImagePickerResult): string | null => result.assets?.[0]?.uri ?? null;

export async function cameraAccess(): Promise<CameraAccess> {
  const { granted, status, canAskAgain } = await getCameraPermissionsAsync();
  if (granted) return 'granted';
  if (status === 'undetermined') return 'unasked';
  return canAskAgain ? 'refused' : 'blocked';
}

export const askForCamera = async (): Promise<boolean> => (await requestCameraPermissionsAsync()).granted;

/** A browser lets the user choose any file, such as a PDF, and the picker has no code for that. */
function nameWrongFile(error: unknown): never {
  throw String(error).includes('Unsupported file type') ? new RuleError('not_an_image') : error;
}

/** A temporary file, or null when the user backs out. In a browser both sources open the file chooser. */
export const takePhoto = async (source: PhotoSource): Promise<string | null> =>
  uriOf(
    await (source === 'camera' ? launchCameraAsync(OPTIONS) : launchImageLibraryAsync(OPTIONS)).catch(nameWrongFile),
  );

/** The photo that was taken while Android had destroyed the app's activity. It is handed out once. */
export async function photoLeftBehind(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? uriOf(result) : null;
}
