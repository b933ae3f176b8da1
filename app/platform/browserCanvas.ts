import { shrinkTo, toGrey, toPixels, type Crop, type GreyImage, type Size } from '../../domain';

export interface Drawing {
  crop: Crop;
  /** Clockwise, in degrees. */
  angle?: number;
  /** By how much the cropped part is enlarged, given its size. */
  scale: (size: Size) => number;
  /** Widens the result by this factor. */
  stretch?: number;
  blur?: number;
}

export const withinPixels =
  (pixels: number): Drawing['scale'] =>
  (size) =>
    shrinkTo(size, pixels).width / size.width;

/** A browser applies the EXIF orientation as it decodes. */
export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

/** Draws on white, so that transparent parts and the corners of a turned picture do not come out black. */
export function draw(image: HTMLImageElement, drawing: Drawing): OffscreenCanvasRenderingContext2D {
  const { crop, angle = 0, stretch = 1, blur = 0 } = drawing;
  const { left, top, width, height } = toPixels(crop, image);
  const scale = drawing.scale({ width, height });
  const radians = (angle * Math.PI) / 180;
  const [sin, cos] = [Math.abs(Math.sin(radians)), Math.abs(Math.cos(radians))];
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round((width * cos + height * sin) * scale * stretch)),
    Math.max(1, Math.round((width * sin + height * cos) * scale)),
  );
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser cannot draw images.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  if (blur) context.filter = `blur(${blur}px)`;
  context.translate(canvas.width / 2, canvas.height / 2);
  context.scale(scale * stretch, scale);
  context.rotate(radians);
  context.drawImage(image, left, top, width, height, -width / 2, -height / 2, width, height);
  return context;
}

export function drawGrey(image: HTMLImageElement, drawing: Drawing): GreyImage {
  const context = draw(image, drawing);
  return toGrey(context.getImageData(0, 0, context.canvas.width, context.canvas.height));
}
