import { readFile } from 'node:fs/promises';
import type { Metadata, Sharp } from 'sharp';
import { LIMITS, RuleError } from '../../../../domain';
import { oneAtATime } from '../oneAtATime';

export interface ReceiptImages {
  full: Buffer;
  thumb: Buffer;
}

const STORED_PIXELS = 8_000_000;
const KEPT_AS_SENT_BYTES = 3_000_000;
const MOST_WIDTH = 16_384;
const MOST_HEIGHT = 65_000;
const THUMB_SIDE = 480;

async function open(input: string | Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Photos only: the other readers, SVG above all, do far more than an upload should be able to ask for.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
  // Some cameras write files that decode with a warning. Cut-off or corrupt data is still refused.
  return sharp(input, { autoOrient: true, failOn: 'error', limitInputPixels: false });
}

/** The app's own scans are like this. With no metadata to remove, another encoding would only blur the print. */
const isPlainJpeg = ({ format, exif, xmp, iptc, comments, space }: Metadata): boolean =>
  format === 'jpeg' && space !== 'cmyk' && !exif && !xmp && !iptc && !comments;

/** Rows are decoded in wide strips and interlaced images as a whole, so some odd files would take gigabytes. */
function fitsInMemory({ format, width, height, channels, depth, isProgressive }: Metadata): boolean {
  if (width > MOST_WIDTH || height > MOST_HEIGHT) return false;
  const samples = width * height * channels;
  if (!isProgressive) return true;
  return format === 'jpeg'
    ? samples <= 3 * LIMITS.imagePixels
    : samples * (depth === 'ushort' ? 2 : 1) <= 4 * LIMITS.imagePixels;
}

async function fullImage(source: string | Buffer): Promise<Buffer> {
  const image = await open(source);
  const metadata = await image.metadata();
  const { width, height } = metadata.autoOrient;
  if (width * height > LIMITS.imagePixels) throw new RuleError('image_too_large', 'image');
  if (!fitsInMemory(metadata)) throw new RuleError('image_refused_size', 'image');
  const scale = Math.min(1, Math.sqrt(STORED_PIXELS / (width * height)));
  if (scale === 1 && isPlainJpeg(metadata)) {
    const asSent = Buffer.isBuffer(source) ? source : await readFile(source);
    if (asSent.length <= KEPT_AS_SENT_BYTES) return asSent;
  }
  return image
    .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

// A large photo takes hundreds of megabytes to decode.
const inTurn = oneAtATime();

/** An upright JPEG without location data, and its thumbnail. Making the thumbnail proves that it decodes. */
export function decodeReceiptImage(source: string | Buffer): Promise<ReceiptImages> {
  return inTurn(async () => {
    // A missing image library is the server's fault, and must not be blamed on the upload.
    await import('sharp');
    try {
      const full = await fullImage(source);
      const fit = { fit: 'inside', withoutEnlargement: true } as const;
      return {
        full,
        thumb: await (
          await open(full)
        )
          .resize(THUMB_SIDE, 2 * THUMB_SIDE, fit)
          .jpeg()
          .toBuffer(),
      };
    } catch (error) {
      throw error instanceof RuleError ? error : new RuleError('not_an_image', 'image');
    }
  });
}
