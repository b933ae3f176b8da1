export interface Size {
  width: number;
  height: number;
}

/** One byte a pixel, row by row; 0 is black. */
export interface GreyImage extends Size {
  data: Uint8Array;
}

/** Four bytes a pixel, as canvases and JPEG decoders give them. */
export interface ColourImage extends Size {
  data: ArrayLike<number>;
}

export function toGrey({ width, height, data: rgba }: ColourImage): GreyImage {
  const data = new Uint8Array(width * height);
  for (let i = 0, at = 0; i < data.length; i++, at += 4) {
    data[i] = ((rgba[at] ?? 0) * 77 + (rgba[at + 1] ?? 0) * 150 + (rgba[at + 2] ?? 0) * 29) >> 8;
  }
  return { width, height, data };
}

/**
 * The lightest value within `radius` along each row, inverted when `invert` is 255, with rows and columns swapped.
 * It looks back only when the lightest pixel leaves the window, so a wide window costs little more than a narrow one.
 */
function lightestAlongRows({ width, height, data: source }: GreyImage, radius: number, invert: number): GreyImage {
  const data = new Uint8Array(source.length);
  for (let y = 0; y < height; y++) {
    const start = y * width;
    let best = -1;
    let bestAt = start;
    let next = start;
    for (let x = 0; x < width; x++) {
      const first = x > radius ? start + x - radius : start;
      const last = x + radius < width ? start + x + radius : start + width - 1;
      if (bestAt < first) {
        best = -1;
        next = first;
      }
      for (; next <= last; next++) {
        const value = (source[next] ?? 0) ^ invert;
        if (value >= best) {
          best = value;
          bestAt = next;
        }
      }
      data[x * height + y] = best ^ invert;
    }
  }
  return { width: height, height: width, data };
}

const spread = (image: GreyImage, radius: number, invert: number): GreyImage =>
  lightestAlongRows(lightestAlongRows(image, radius, invert), radius, invert);

/** The picture without its print: dark marks thinner than twice `radius` vanish; shadows and edges stay in place. */
export const withoutPrint = (image: GreyImage, radius: number): GreyImage =>
  spread(spread(image, radius, 0), radius, 255);
