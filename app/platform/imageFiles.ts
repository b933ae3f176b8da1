import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { ImageFiles } from './imageFolder';

const UNFINISHED = 'unfinished.part';

export const imageFiles: ImageFiles = (kind, owner) => {
  const ownName = owner.replace(/[^a-z\d-]/gi, (character) => `_${character.charCodeAt(0)}_`);
  // Only names are stored anywhere, because iOS moves this path with each update of the app.
  const folder = new Directory(kind === 'kept' ? Paths.document : Paths.cache, 'receipts', ownName);
  const file = (name: string): File => new File(folder, name);
  return {
    list: async () => (folder.exists ? folder.list().flatMap(({ name }) => (name === UNFINISHED ? [] : [name])) : []),
    read: async (name) => file(name).bytes(),
    uriOf: async (name) => file(name).uri,

    async write(name, bytes) {
      folder.create({ intermediates: true, idempotent: true });
      const unfinished = file(UNFINISHED);
      unfinished.create({ overwrite: true });
      unfinished.write(bytes);
      unfinished.rename(name);
    },

    async remove(name) {
      if (file(name).exists) file(name).delete();
    },

    async clear() {
      if (folder.exists) folder.delete();
    },

    upload: async (name, { url, field, authorization, onProgress, signal }) =>
      file(name).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: field,
        mimeType: 'image/jpeg',
        headers: { Authorization: authorization },
        // A background session would wait for a network without end, and lose its answer when the app ends.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
        signal,
      }),
  };
};
