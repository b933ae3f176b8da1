import { createStore, del, get, keys, set } from 'idb-keyval';
import type { ImageBytes, ImageFiles } from './imageFolder';
import { postImage } from './postImage';

const database = createStore('tth-images', 'files');

export const imageFiles: ImageFiles = (kind, owner) => {
  const prefix = `${kind}/${owner}/`;
  const uris = new Map<string, string>();

  async function list(): Promise<string[]> {
    return (await keys<string>(database)).flatMap((key) => (key.startsWith(prefix) ? [key.slice(prefix.length)] : []));
  }

  async function read(name: string): Promise<ImageBytes> {
    const bytes = await get<ImageBytes>(prefix + name, database);
    if (!bytes) throw new Error(`The image ${name} is gone.`);
    return bytes;
  }

  async function remove(name: string): Promise<void> {
    await del(prefix + name, database);
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
  }

  return {
    list,
    read,
    remove,
    write: (name, bytes) => set(prefix + name, bytes, database),
    clear: async () => void (await Promise.all((await list()).map(remove))),
    upload: async (name, request) => postImage(await read(name), request),
    async uriOf(name) {
      const uri = uris.get(name) ?? URL.createObjectURL(new Blob([await read(name)], { type: 'image/jpeg' }));
      uris.set(name, uri);
      return uri;
    },
  };
};
