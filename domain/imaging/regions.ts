import type { Box } from './box';
import type { Size } from './grey';

export interface Region extends Box {
  /** The indexes of its pixels. */
  pixels: Int32Array;
}

/** The connected areas of the pixels that are set in `mask`. */
export function findRegions(mask: Uint8Array, { width, height }: Size): Region[] {
  const open = mask.slice();
  const queue = new Int32Array(mask.length);
  const regions: Region[] = [];
  let end = 0;
  const visit = (index: number): void => {
    open[index] = 0;
    queue[end++] = index;
  };
  for (let seed = open.indexOf(1); seed >= 0; seed = open.indexOf(1, seed)) {
    const start = end;
    const top = Math.floor(seed / width);
    let [left, right, bottom] = [width, 0, top];
    visit(seed);
    for (let at = start; at < end; at++) {
      const index = queue[at] ?? 0;
      const x = index % width;
      const y = (index - x) / width;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y > bottom) bottom = y;
      if (x > 0 && open[index - 1]) visit(index - 1);
      if (x < width - 1 && open[index + 1]) visit(index + 1);
      if (y > 0 && open[index - width]) visit(index - width);
      if (y < height - 1 && open[index + width]) visit(index + width);
    }
    regions.push({ left, top, width: right - left + 1, height: bottom - top + 1, pixels: queue.subarray(start, end) });
  }
  return regions;
}
