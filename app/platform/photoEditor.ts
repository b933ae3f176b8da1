import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { shrinkTo, toGrey, toPixels, WHOLE_PHOTO, type Size } from '../../domain';
import type { PhotoEditor } from './photo';

/** Android samples four pixels for each new one, so a large step would skip thin print. */
function shrinkInSteps(context: ImageManipulatorContext, from: Size, to: Size): void {
  for (let pixels = (from.width * from.height) / 4; pixels > to.width * to.height; pixels /= 4) {
    context.resize(shrinkTo(from, pixels));
  }
  if (to.width < from.width) context.resize(to);
}

export const photoEditor: PhotoEditor = {
  async render(uri, { crop = WHOLE_PHOTO, turn, pixels, quality }) {
    const context = ImageManipulator.manipulate(uri);
    const images: ImageRef[] = [];
    try {
      // The picker's size may be zero or belong to the unturned pixels, so it is read from the upright image.
      const upright = await context.renderAsync();
      images.push(upright);
      const { left, top, ...size } = toPixels(crop, upright);
      context.crop({ originX: left, originY: top, ...size });
      shrinkInSteps(context, size, shrinkTo(size, pixels));
      if (turn) context.rotate(90);
      const result = await context.renderAsync();
      images.push(result);
      return await result.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      for (const native of [context, ...images]) native.release();
    }
  },

  async greyCopy(photo, pixels) {
    const { uri } = await this.render(photo.uri, { pixels, quality: 0.9 });
    const bytes = await this.bytesOf(uri);
    this.discard(uri);
    return toGrey(decode(bytes, { useTArray: true }));
  },

  bytesOf: async (uri) => new File(uri).bytes(),

  discard(uri) {
    try {
      new File(uri).delete();
    } catch {
      // It lies in the cache, which the system empties.
    }
  },
};
