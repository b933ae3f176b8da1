import type { Box } from './box';
import { withoutPrint, type GreyImage } from './grey';
import { findRegions } from './regions';

/** Below this, a ground is too dark for its marks to be anything but noise. */
const DARKEST_GROUND = 40;
/** Stretching a smaller range to black and white would turn the grain of a table into print. */
const FAINTEST_INK = 70;
const STEEPEST_TILT = 25;
const FEWEST_LETTERS = 8;

/** The level that the darkest `share` of the pixels reach. */
function darkestLevel(data: Uint8Array, share: number): number {
  const counts = new Uint32Array(256);
  for (const value of data) counts[value] = (counts[value] ?? 0) + 1;
  let seen = 0;
  return counts.findIndex((count) => (seen += count) >= data.length * share);
}

/** Black print on white, whatever the light was. `radius` is the pixels of the widest stroke that is print. */
export function flattenLight(image: GreyImage, radius: number): GreyImage {
  const ground = withoutPrint(image, radius).data;
  const even = image.data.map((value, i) => {
    const light = ground[i] ?? 0;
    return 255 - (255 * (light - value)) / Math.max(light, DARKEST_GROUND);
  });
  const white = darkestLevel(even, 0.35);
  const black = Math.min(darkestLevel(even, 0.01), white - FAINTEST_INK);
  const levels = Uint8ClampedArray.from({ length: 256 }, (_, value) => (255 * (value - black)) / (white - black));
  return { ...image, data: even.map((value) => levels[value] ?? 0) };
}

/** The angle, clockwise in degrees, at which the letters' feet line up best. */
function tiltOf(letters: Box[], letterHeight: number): number {
  let best = { tilt: 0, score: 0 };
  for (let tilt = -STEEPEST_TILT; tilt <= STEEPEST_TILT; tilt += 0.25) {
    const [sin, cos] = [Math.sin((tilt * Math.PI) / 180), Math.cos((tilt * Math.PI) / 180)];
    const rows = new Map<number, number>();
    for (const { left, top, width, height } of letters) {
      const at = (((top + height) * cos - (left + width / 2) * sin) * 3) / letterHeight;
      const row = Math.floor(at);
      rows.set(row, (rows.get(row) ?? 0) + 1 - (at - row)).set(row + 1, (rows.get(row + 1) ?? 0) + at - row);
    }
    const score = [...rows.values()].reduce((sum, count) => sum + count * count, 0);
    if (score > best.score) best = { tilt, score };
  }
  return best.tilt;
}

export interface PrintShape {
  letterHeight: number;
  /** Clockwise, in degrees. */
  tilt: number;
}

/** How large and how tilted the print of a flattened image is, or null where it has none. */
export function measurePrint(flat: GreyImage): PrintShape | null {
  const marks = findRegions(
    flat.data.map((value) => Number(value < 140)),
    flat,
  ).filter(({ width, height }) => height >= 5 && height < flat.height / 8 && width < height * 2 && width > height / 5);
  // Weighting by height keeps specks, which are many and small, from passing for the letters.
  const heights = marks.map(({ height }) => height).sort((a, b) => a - b);
  let rest = heights.reduce((sum, height) => sum + height, 0) * 0.55;
  const letterHeight = heights.find((height) => (rest -= height) <= 0) ?? 0;
  const letters = marks.filter(({ height }) => height > letterHeight * 0.6 && height < letterHeight * 1.6);
  return letters.length < FEWEST_LETTERS ? null : { letterHeight, tilt: tiltOf(letters, letterHeight) };
}
