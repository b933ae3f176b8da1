import type { Size } from './grey';

export interface Box extends Size {
  left: number;
  top: number;
}

/** A box in shares of a picture's width and height, so that it fits any copy of that picture. */
export type Crop = Box;

export const WHOLE_PHOTO: Crop = { left: 0, top: 0, width: 1, height: 1 };

const clamp = (value: number, min: number, max: number): number => Math.min(Math.max(value, min), max);

const between = (left: number, top: number, right: number, bottom: number): Box => ({
  left,
  top,
  width: right - left,
  height: bottom - top,
});

export const enclose = (a: Box, b: Box): Box =>
  between(
    Math.min(a.left, b.left),
    Math.min(a.top, b.top),
    Math.max(a.left + a.width, b.left + b.width),
    Math.max(a.top + a.height, b.top + b.height),
  );

/** The crop that shows `box` of a picture, with `margin` pixels around it where the picture has them. */
export const toCrop = (box: Box, { width, height }: Size, margin: number): Crop =>
  between(
    clamp((box.left - margin) / width, 0, 1),
    clamp((box.top - margin) / height, 0, 1),
    clamp((box.left + box.width + margin) / width, 0, 1),
    clamp((box.top + box.height + margin) / height, 0, 1),
  );

/** Whole pixels that never reach past the picture, which the phones' croppers do not check. */
export function toPixels(crop: Crop, { width, height }: Size): Box {
  const left = clamp(Math.round(crop.left * width), 0, width - 1);
  const top = clamp(Math.round(crop.top * height), 0, height - 1);
  return between(
    left,
    top,
    clamp(Math.round((crop.left + crop.width) * width), left + 1, width),
    clamp(Math.round((crop.top + crop.height) * height), top + 1, height),
  );
}

/** The same part of a picture after the picture has made a quarter turn clockwise. */
export const turnCrop = ({ left, top, width, height }: Crop): Crop => ({
  left: 1 - top - height,
  top: left,
  width: height,
  height: width,
});

/** Which edges a handle moves: -1 the left or top one, 1 the right or bottom one, 0 neither. */
export interface Handle {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

const SMALLEST_SIDE = 0.1;

function dragEdges(start: number, length: number, edge: -1 | 0 | 1, by: number): [number, number] {
  const end = start + length;
  if (edge < 0) return [clamp(start + by, 0, Math.max(start, end - SMALLEST_SIDE)), end];
  return [start, edge > 0 ? clamp(end + by, Math.min(end, start + SMALLEST_SIDE), 1) : end];
}

/** The crop after a handle has been dragged by shares of the picture. It stays inside and never collapses. */
export function dragCrop(crop: Crop, handle: Handle, dx: number, dy: number): Crop {
  const [left, right] = dragEdges(crop.left, crop.width, handle.x, dx);
  const [top, bottom] = dragEdges(crop.top, crop.height, handle.y, dy);
  return between(left, top, right, bottom);
}

/** The size of a copy of at most `pixels` pixels. Counting pixels keeps a long, narrow receipt legible. */
export function shrinkTo({ width, height }: Size, pixels: number): Size {
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
