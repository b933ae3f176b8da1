import axios, { type AxiosAdapter } from 'axios';
import type { ImageBytes, UploadReply, UploadRequest } from './imageFolder';

/** Uploads an image that is held in memory, where no file system does it. */
export async function postImage(
  bytes: ImageBytes,
  request: UploadRequest,
  adapter?: AxiosAdapter,
): Promise<UploadReply> {
  const form = new FormData();
  form.append(request.field, new Blob([bytes], { type: 'image/jpeg' }), 'receipt.jpg');
  const { status, data } = await axios.post<string>(request.url, form, {
    adapter,
    headers: { Authorization: request.authorization },
    signal: request.signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ progress = 0 }) => request.onProgress(progress),
  });
  return { status, body: data };
}
