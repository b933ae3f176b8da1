import {
  combineReadings,
  CROP_SAMPLE_PIXELS,
  findReceipt,
  isConvincing,
  RuleError,
  suggestReceiptFields,
  WHOLE_PHOTO,
  type Crop,
  type Reader,
  type Reading,
  type ReceiptSuggestion,
} from '../../domain';
import type { ImageBytes } from '../platform/imageFolder';
import type { Photo, Rendering } from '../platform/photo';
import { photoEditor } from '../platform/photoEditor';
import { textRecognizer } from '../platform/textRecognizer';

const WORKING_COPY = { pixels: 8_000_000, quality: 0.95 };
/** Tried in turn until the file is small enough. */
const UPLOAD_COPIES = [
  { pixels: 3_500_000, quality: 0.75 },
  { pixels: 3_000_000, quality: 0.6 },
  { pixels: 2_000_000, quality: 0.55 },
  { pixels: 1_400_000, quality: 0.5 },
];
const MOST_UPLOAD_BYTES = 600_000;

/** An upright copy to show, crop and read. */
export const openPhoto = (uri: string, changes: Pick<Rendering, 'crop' | 'turn'> = {}): Promise<Photo> =>
  photoEditor.render(uri, { ...WORKING_COPY, ...changes }).catch((cause: unknown) => {
    throw Object.assign(new RuleError('not_an_image'), { cause });
  });

export const locateReceipt = (photo: Photo): Promise<Crop> =>
  photoEditor
    .greyCopy(photo, CROP_SAMPLE_PIXELS)
    .then(findReceipt)
    .catch(() => WHOLE_PHOTO);

/** The JPEG that is kept and uploaded. It is encoded from pixels, so it carries no location. */
export async function encodeForUpload(photo: Photo, crop: Crop): Promise<ImageBytes> {
  let bytes = new Uint8Array();
  for (const copy of UPLOAD_COPIES) {
    const { uri } = await photoEditor.render(photo.uri, { ...copy, crop });
    bytes = await photoEditor.bytesOf(uri);
    photoEditor.discard(uri);
    if (bytes.length <= MOST_UPLOAD_BYTES) break;
  }
  return bytes;
}

/** One pass. Print that lies on its side can pass for an amount or a date, but hardly for both. */
export async function readsUpright(photo: Photo, crop: Crop, reader: Reader): Promise<boolean> {
  const { lines } = await textRecognizer.recognize(photo, crop, 0, () => undefined);
  const { amount, date } = suggestReceiptFields(lines, reader);
  return amount !== null && date !== null;
}

interface ReadingOptions extends Reader {
  onProgress: (share: number) => void;
  signal: AbortSignal;
}

/** Reads the photo, and again in other ways for as long as the total is in doubt. */
export async function readReceipt(
  photo: Photo,
  crop: Crop,
  { onProgress, signal, ...reader }: ReadingOptions,
): Promise<{ suggestion: ReceiptSuggestion; printArea?: Crop }> {
  const readings: Reading[] = [];
  let printArea: Crop | undefined;
  for (let pass = 0; pass < textRecognizer.passes && !isConvincing(readings) && !signal.aborted; pass++) {
    // Nobody knows how many passes it will take, so each fills half of what is left.
    const text = await textRecognizer.recognize(photo, crop, pass, (share) =>
      onProgress(1 - (1 - share / 2) / 2 ** pass),
    );
    readings.push({ lines: text.lines, suggestion: suggestReceiptFields(text.lines, reader) });
    printArea = text.printArea;
  }
  return { suggestion: combineReadings(readings), printArea };
}
