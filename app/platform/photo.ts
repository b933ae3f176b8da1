import type { Crop, GreyImage, RecognizedLine, Size } from '../../domain';
import type { ImageBytes } from './imageFolder';

/** An upright JPEG with no metadata, in a temporary file. */
export interface Photo extends Size {
  uri: string;
}

export interface Rendering {
  crop?: Crop;
  /** A quarter turn clockwise, after the crop. */
  turn?: boolean;
  /** The copy has at most this many. */
  pixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface PhotoEditor {
  /** Takes any image that the device can open, and applies its EXIF orientation. */
  render(uri: string, rendering: Rendering): Promise<Photo>;
  greyCopy(photo: Photo, pixels: number): Promise<GreyImage>;
  bytesOf(uri: string): Promise<ImageBytes>;
  /** Deletes a temporary file. Never throws. */
  discard(uri: string): void;
}

export interface RecognizedText {
  lines: RecognizedLine[];
  /** The part of the photo that holds text, where the engine has looked at all of it. */
  printArea?: Crop;
}

export interface TextRecognizer {
  /** How many differing passes it can make over one photo. */
  passes: number;
  /** Whether it reports a `printArea`, which the crop must hold before the rest of the photo is given up. */
  checksCrop: boolean;
  /** Loads the engine while the user is still at the camera. */
  prepare(): void;
  /** `receipt` is where the receipt is thought to be. */
  recognize(photo: Photo, receipt: Crop, pass: number, onProgress: (share: number) => void): Promise<RecognizedText>;
}
