import type { ImageFiles } from '../../../platform/imageFolder';
import { postImage } from '../../../platform/postImage';

/**
 * A device's image files in memory. They outlive a session, as a disk does.
 * `beforeWrite` runs before each change and may throw, for a full disk or a crash. `adapter` carries the uploads.
 */
export function memoryImages({ beforeWrite = async (_path: string) => {}, adapter = undefined } = {}) {
  const disk = new Map<string, Uint8Array<ArrayBuffer>>();
  const imageFiles: ImageFiles = (kind, owner) => {
    const prefix = `${kind}/${owner}/`;
    const list = async () =>
      [...disk.keys()].flatMap((path) => (path.startsWith(prefix) ? [path.slice(prefix.length)] : []));
    const read = async (name) => disk.get(prefix + name) ?? Promise.reject(new Error(`No file ${name}`));
    const remove = async (name) => {
      await beforeWrite(prefix + name);
      disk.delete(prefix + name);
    };
    return {
      list,
      read,
      remove,
      uriOf: async (name) => prefix + name,
      clear: async () => void (await Promise.all((await list()).map(remove))),
      upload: async (name, request) => postImage(await read(name), request, adapter),
      async write(name, bytes) {
        await beforeWrite(prefix + name);
        disk.set(prefix + name, bytes);
      },
    };
  };
  return { disk, imageFiles };
}
