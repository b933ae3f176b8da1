import { z } from 'zod';
import { parseOrRefuse } from '../../../domain';
import { withUploadedImage } from '../middleware/bodies';
import { decodeReceiptImage } from '../services/receipts/decode';
import { attachImage, readImage, receiptForUpload } from '../services/receipts/images';
import { reachOf, type Actor } from '../services/scope';
import type { Call, Route } from './route';
import { RECORD_SHAPES } from './shapes';

const imageQuerySchema = z.object({ size: z.enum(['full', 'thumb']).default('full') });

export const receiptRoutes: Route[] = [
  {
    method: 'post',
    path: '/receipts/:id/image',
    summary: 'Upload the image, which makes the receipt `pending_web`. A repeat stores nothing',
    access: 'user',
    body: 'image',
    reply: RECORD_SHAPES.receipts,
    answer: async ({ backend, request, response, id }: Call, actor: Actor): Promise<object> => {
      const receipt = await receiptForUpload(backend.db, actor, id);
      return withUploadedImage(request, response, async (path) => {
        if (receipt.remoteImageKey !== null) return receipt;
        const images = await decodeReceiptImage(path);
        return backend.write((tx) => attachImage(tx, actor, id, images));
      });
    },
  },
  {
    method: 'get',
    path: '/receipts/:id/image',
    summary: 'The image or its thumbnail, for the owner and the office',
    access: 'user',
    query: imageQuerySchema,
    reply: 'image',
    answer: ({ backend, request, id }, actor) =>
      readImage(backend.db, reachOf(actor), id, parseOrRefuse(imageQuerySchema, request.query).size),
  },
];
