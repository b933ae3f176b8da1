import sharp from 'sharp';

const FONT = { font: 'Inter 12', fontfile: 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf' };
const PAPER = { width: 900, margin: 60, rowHeight: 80 };

/** Label and value, as a till prints them. */
export const TAXI_ROWS = [
  ['CITY TAXI'],
  ['1 Example Street'],
  ['Date', '04.03.2027'],
  ['SUBTOTAL', '21.00'],
  ['TAX', '2.40'],
  ['TOTAL', '23.40'],
  ['CASH', '50.00'],
  ['CHANGE', '26.60'],
  ['Thank you'],
];

async function drawPaper(rows) {
  const { width, margin, rowHeight } = PAPER;
  const words = await Promise.all(
    rows.flatMap((row, index) =>
      row.map(async (text, column) => {
        const { data, info } = await sharp({ text: { text, ...FONT, dpi: 280, rgba: true } })
          .png()
          .toBuffer({ resolveWithObject: true });
        const left = column === 0 ? margin : width - margin - info.width;
        return { text, input: data, left, top: 2 * margin + index * rowHeight, width: info.width, height: info.height };
      }),
    ),
  );
  const height = 4 * margin + rows.length * rowHeight;
  const blank = sharp({ create: { width, height, channels: 4, background: '#f4f2ea' } });
  return { words, image: await blank.composite(words).png().toBuffer() };
}

/**
 * A receipt on a table, as an upright JPEG. `paper` is where it lies, and `words` where its print is, if it is not
 * tilted. `grain` adds sensor noise, which makes the file large.
 */
export async function photograph({
  rows = TAXI_ROWS,
  width = 1500,
  height = 2000,
  left = 300,
  top = 400,
  tilt = 0,
  grain = 0,
} = {}) {
  const { words, image } = await drawPaper(rows);
  const { data, info } = await sharp(image).rotate(tilt, { background: '#0000' }).toBuffer({ resolveWithObject: true });
  const noise = { create: { width, height, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: grain } } };
  const bytes = await sharp({ create: { width, height, channels: 3, background: '#5b4330' } })
    .composite([{ input: data, left, top }, ...(grain ? [{ input: noise, blend: 'overlay' }] : [])])
    .jpeg(grain ? { quality: 100, chromaSubsampling: '4:4:4' } : { quality: 90 })
    .toBuffer();
  return {
    bytes,
    width,
    paper: { width: info.width, height: info.height },
    words: words.map(({ text, input, ...frame }) => ({
      text,
      frame: { ...frame, left: frame.left + left, top: frame.top + top },
    })),
  };
}

/** How the pixels are stored for each EXIF orientation: the turn, and then whether they are mirrored. */
const STORED_AS = [[0], [0, true], [180], [180, true], [90, true], [270], [270, true], [90]];

/** The same view as a camera stores it with this orientation, from 1 to 8, and with its location. */
export async function withExif(bytes, orientation) {
  const [degrees, isMirrored = false] = STORED_AS[orientation - 1];
  return sharp(await sharp(bytes).rotate(degrees).toBuffer())
    .flop(isMirrored)
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .toBuffer();
}

/** From 0 for the same picture to 255, at a size where only the layout of the print counts. */
export async function differenceOf(a, b) {
  const [one, other] = await Promise.all(
    [a, b].map((bytes) => sharp(bytes).resize(48, 48, { fit: 'fill' }).greyscale().raw().toBuffer()),
  );
  return one.reduce((sum, value, index) => sum + Math.abs(value - other[index]), 0) / one.length;
}
