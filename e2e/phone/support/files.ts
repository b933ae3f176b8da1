import { request } from 'node:http';

/** The phone's disk, by URI. It outlives a restart of the app. */
export const disk = { files: new Map(), folders: new Set(), isFull: false };

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function multipart(bytes, { fieldName = 'file', mimeType }) {
  const head = `--edge\r\nContent-Disposition: form-data; name="${fieldName}"; filename="f"\r\nContent-Type: ${mimeType}\r\n\r\n`;
  return Buffer.concat([Buffer.from(head), bytes, Buffer.from('\r\n--edge--\r\n')]);
}

class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get name() {
    return this.uri.split('/').pop();
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  content() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return disk.files.get(this.uri);
  }
  create({ overwrite = false } = {}) {
    if (!disk.folders.has(parentOf(this.uri)) || (this.exists && !overwrite))
      throw new Error(`Cannot create ${this.uri}`);
    disk.files.set(this.uri, Buffer.alloc(0));
  }
  write(bytes) {
    if (disk.isFull) throw new Error('No space left on device');
    disk.files.set(this.uri, Buffer.from(bytes));
  }
  async bytes() {
    return new Uint8Array(this.content());
  }
  delete() {
    this.content();
    disk.files.delete(this.uri);
  }
  rename(name) {
    const target = `${parentOf(this.uri)}/${name}`;
    if (disk.files.has(target)) throw new Error(`${target} exists`);
    disk.files.set(target, this.content());
    this.delete();
    this.uri = target;
  }
  /** Like the real one, it sends a raw body unless told otherwise, and resolves on any status. */
  upload(url, options) {
    const isForm = options.uploadType === fileSystem.UploadType.MULTIPART;
    const body = isForm ? multipart(this.content(), options) : this.content();
    const headers = { ...options.headers, ...(isForm && { 'Content-Type': 'multipart/form-data; boundary=edge' }) };
    return new Promise((resolve, reject) => {
      const sending = request(url, { method: 'POST', headers, agent: false }, (reply) =>
        reply.toArray().then((chunks) => resolve({ status: reply.statusCode, body: chunks.join('') }), reject),
      );
      options.signal?.addEventListener('abort', () => sending.destroy(new Error('Aborted')));
      sending.on('error', reject).end(body, () => options.onProgress?.({ bytesSent: 1, totalBytes: 1 }));
    });
  }
}

class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return disk.folders.has(this.uri);
  }
  create() {
    disk.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error(`No folder at ${this.uri}`);
    return [...disk.files.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
    disk.folders.delete(this.uri);
  }
}

/** Stands in for expo-file-system, and throws where that does. */
export const fileSystem = {
  File,
  Directory,
  Paths: { document: new Directory('file:///documents'), cache: new Directory('file:///cache') },
  UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
};

afterEach(() => {
  disk.files.clear();
  disk.folders.clear();
  disk.isFull = false;
});
