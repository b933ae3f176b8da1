import { WHOLE_PHOTO } from '../../domain';
import { draw, drawGrey, loadImage, withinPixels } from './browserCanvas';
import type { PhotoEditor } from './photo';

// Not expo-image-manipulator: in a browser it resamples in script and encodes a PNG for each step, which takes seconds.
export const photoEditor: PhotoEditor = {
  async render(uri, { crop = WHOLE_PHOTO, turn, pixels, quality }) {
    const { canvas } = draw(await loadImage(uri), { crop, angle: turn ? 90 : 0, scale: withinPixels(pixels) });
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: URL.createObjectURL(jpeg), width: canvas.width, height: canvas.height };
  },
  greyCopy: async ({ uri }, pixels) =>
    drawGrey(await loadImage(uri), { crop: WHOLE_PHOTO, scale: withinPixels(pixels) }),
  bytesOf: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  discard: (uri) => URL.revokeObjectURL(uri),
};
