import { enclose, toCrop, WHOLE_PHOTO, type Box, type Crop } from './box';
import { withoutPrint, type GreyImage, type Size } from './grey';
import { findRegions, type Region } from './regions';

/** The size of the copy that `findReceipt` expects. The distances below are its pixels. */
export const CROP_SAMPLE_PIXELS = 256 * 192;

const PRINT_RADIUS = 3;
const EDGE_REACH = 2;
const MARGIN = 7;
const SHORTEST_REACH = 40;
const DEEPEST_SHADOW = 0.25;
/** A change of brightness by this share, within the reach, is an edge and not uneven light. */
const EDGE_STEP = 0.045;
/** Grey levels that sensor noise and JPEG blocks can explain. */
const NOISE = 5;
/** A mark is print when it takes this share of its ground's light. */
const FAINTEST_PRINT = 0.07;
const FEWEST_PRINT_PIXELS = 40;
const SMALLEST_WORD = 6;
const LONGEST_WORD = 40;
const SMALLEST_AREA = 30;
const WIDEST_FOLD = 12;
const SMALLEST_SHEET = 0.03;

/** Pixels that lie on no edge, so that each sheet, table and shadow is an area of its own. */
function evenGround({ width, height, data }: GreyImage): Uint8Array {
  const mask = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) {
    const up = Math.min(y, EDGE_REACH) * width;
    const down = Math.min(height - 1 - y, EDGE_REACH) * width;
    for (let x = 0, i = y * width; x < width; x++, i++) {
      const across =
        (data[x < EDGE_REACH ? i : i - EDGE_REACH] ?? 0) - (data[x + EDGE_REACH < width ? i + EDGE_REACH : i] ?? 0);
      const along = (data[i - up] ?? 0) - (data[i + down] ?? 0);
      const step = NOISE + (data[i] ?? 0) * EDGE_STEP;
      if (across * across + along * along < step * step) mask[i] = 1;
    }
  }
  return mask;
}

/** The share of its ground's light that each pixel takes; a shadow does not change it. */
function inkOf(photo: GreyImage, ground: GreyImage): Float32Array {
  const ink = new Float32Array(photo.data.length);
  for (let i = 0; i < ink.length; i++) {
    const light = ground.data[i] ?? 0;
    const taken = light - (photo.data[i] ?? 0);
    if (taken > NOISE && taken > light * FAINTEST_PRINT) ink[i] = taken / light;
  }
  return ink;
}

/** An area of even ground: the sheet, a shadowed part of it, the table. */
interface Area extends Region {
  printPixels: number;
  /** Means over its print. */
  ink: number;
  light: number;
}

function measure(region: Region, ink: Float32Array, ground: GreyImage): Area {
  let [printPixels, inkSum, lightSum] = [0, 0, 0];
  for (let at = 0; at < region.pixels.length; at++) {
    const i = region.pixels[at] ?? 0;
    if (!ink[i]) continue;
    printPixels++;
    inkSum += ink[i] ?? 0;
    lightSum += ground.data[i] ?? 0;
  }
  return { ...region, printPixels, ink: inkSum / (printPixels || 1), light: lightSum / (printPixels || 1) };
}

const meanInk = ({ printPixels, ink, pixels }: Area): number => (printPixels * ink) / pixels.length;

/** Much print, densely set, on a light ground. */
const likeness = (area: Area): number => area.printPixels * Math.sqrt(meanInk(area)) * area.light ** 2;

const bordersTouched = ({ left, top, width, height }: Box, photo: Size): number =>
  [left, top, photo.width - left - width, photo.height - top - height].filter((room) => room === 0).length;

function gap(a: Box, b: Box): number {
  const both = enclose(a, b);
  return Math.max(both.width - a.width - b.width, both.height - a.height - b.height);
}

/** Takes in the parts within reach of the box, and then those within reach of them. */
const withNearby = (box: Box, parts: Box[], reach: number): Box =>
  parts
    .map((part) => ({ part, distance: gap(box, part) }))
    .sort((a, b) => a.distance - b.distance)
    .reduce((grown, { part }) => (gap(grown, part) <= reach ? enclose(grown, part) : grown), box);

/** Marks that are about as dark as the sheet's print, and stand out from the grain of what they lie on. */
function printLike(sheet: Area, areas: Area[], ink: Float32Array, ground: GreyImage): Box[] {
  const mask = new Uint8Array(ink.length);
  const darkest = sheet.light * DEEPEST_SHADOW;
  for (const area of areas) {
    if (area === sheet) continue;
    const faintest = sheet.ink * 0.7 + meanInk(area) * 2.5;
    for (let at = 0; at < area.pixels.length; at++) {
      const i = area.pixels[at] ?? 0;
      if ((ink[i] ?? 0) > faintest && (ground.data[i] ?? 0) > darkest) mask[i] = 1;
    }
  }
  // A dark line along the picture's border is a scanner's or a table's edge.
  const isRim = (mark: Box): boolean =>
    bordersTouched(mark, ground) > 0 && Math.max(mark.width, mark.height) > LONGEST_WORD;
  return findRegions(mask, ground).filter((mark) => mark.pixels.length >= SMALLEST_WORD && !isRim(mark));
}

/** Where the receipt is in a small copy of its photo. When unsure it keeps more, up to the whole photo. */
export function findReceipt(photo: GreyImage): Crop {
  const ground = withoutPrint(photo, PRINT_RADIUS);
  const ink = inkOf(photo, ground);
  const areas = findRegions(evenGround(ground), photo)
    .filter(({ pixels }) => pixels.length >= SMALLEST_AREA)
    .map((region) => measure(region, ink, ground));
  const [sheet] = areas
    .filter(({ pixels }) => pixels.length >= ink.length * SMALLEST_SHEET)
    .sort((a, b) => likeness(b) - likeness(a));
  if (!sheet || sheet.printPixels < FEWEST_PRINT_PIXELS) return WHOLE_PHOTO;

  // A fold or a hard shadow splits the paper. The table runs on to the photo's borders; the paper's other parts do not.
  const paperParts = areas.filter(
    (area) => bordersTouched(area, photo) < 2 && area.printPixels > 0 && area.light > sheet.light * DEEPEST_SHADOW,
  );
  const paper = withNearby(sheet, paperParts, WIDEST_FOLD);
  const reach = Math.max(Math.min(paper.width, paper.height) * 0.7, SHORTEST_REACH);
  return toCrop(withNearby(paper, printLike(sheet, areas, ink, ground), reach), photo, MARGIN);
}
