import { pipeline } from 'node:stream/promises';
import { sendJpeg } from '../middleware/replies';
import { leaveNotice, rememberSignIn, takeNotice } from './cookies';
import type { Guest, Reply, Visit } from './page';
import { documentOf } from './view/layout';

export async function sendReply(visit: Guest | Visit, reply: Reply): Promise<void> {
  const { request, response } = visit;
  if (Buffer.isBuffer(reply)) return sendJpeg(response, reply);
  if ('body' in reply)
    return void response.type('html').end((await documentOf(visit, reply, takeNotice(visit))).markup);
  if ('chunks' in reply) {
    return pipeline(reply.chunks(), response.attachment(reply.fileName)).catch((error: NodeJS.ErrnoException) => {
      const wasCancelled = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!wasCancelled) throw error;
    });
  }
  if (reply.signsIn) rememberSignIn(visit, reply.signsIn);
  if (reply.notice) leaveNotice(visit, reply.notice);
  response.redirect(303, reply.to ?? request.originalUrl);
}
