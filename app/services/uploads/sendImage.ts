import { z } from 'zod';
import { RuleError, type Receipt } from '../../../domain';
import type { ImageFolder } from '../../platform/imageFolder';
import type { UnsentImage } from '../../store/unsentImages';
import { recordShape } from '../apiClient';
import { readReply, Refusal, type Reply } from '../http';
import type { Session } from '../session';

/** A slow upload may take any time. Only one that stops moving is given up. */
const STALLED_MS = 45_000;
/** A proxy in front of the server gives these with a page of its own, and repeating is as useless. */
const REFUSED_BY_STATUS: Record<number, RuleError['code']> = { 413: 'image_refused_size', 415: 'not_an_image' };

const uploadedShape = recordShape.extend({ remoteImageKey: z.string() });

function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

/** Sends one image, and returns its receipt as the server then holds it. Fails like any other request. */
export async function sendImage(
  { api, device, saved, signal }: Session,
  folder: ImageFolder,
  { id, name }: UnsentImage,
  onProgress: (share: number) => void,
): Promise<Receipt> {
  async function attempt(authorization: string): Promise<Reply> {
    const stopping = new AbortController();
    const stop = (): void => stopping.abort();
    let cancelTimer = device.later(stop, STALLED_MS);
    signal.addEventListener('abort', stop);
    if (signal.aborted) stop();
    try {
      const { status, body } = await folder.upload(name, {
        url: `${saved.server}/receipts/${id}/image`,
        field: 'image',
        authorization,
        signal: stopping.signal,
        onProgress(share) {
          cancelTimer();
          cancelTimer = device.later(stop, STALLED_MS);
          onProgress(share);
        },
      });
      return { status, data: parseBody(body) };
    } catch (cause) {
      throw Object.assign(new RuleError('unreachable'), { cause });
    } finally {
      cancelTimer();
      signal.removeEventListener('abort', stop);
    }
  }

  const reply = await api.authorized(attempt);
  try {
    return readReply<Receipt>(reply, uploadedShape);
  } catch (error) {
    const code = REFUSED_BY_STATUS[reply.status];
    throw code && !(error instanceof Refusal) ? new Refusal(reply.status, new RuleError(code).toJSON()) : error;
  }
}
