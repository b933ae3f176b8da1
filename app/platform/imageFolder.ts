export type ImageBytes = Uint8Array<ArrayBuffer>;

export interface UploadRequest {
  url: string;
  field: string;
  authorization: string;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
  signal: AbortSignal;
}

/** A server's answer, whatever its status. */
export interface UploadReply {
  status: number;
  body: string;
}

/** Image files by name. A file is there whole or not at all, and is never rewritten. */
export interface ImageFolder {
  list(): Promise<string[]>;
  read(name: string): Promise<ImageBytes>;
  write(name: string, bytes: ImageBytes): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
  /** For showing or editing the file during this run of the app. */
  uriOf(name: string): Promise<string>;
  /** Posts the file as multipart form data. Rejects only when no answer comes. */
  upload(name: string, request: UploadRequest): Promise<UploadReply>;
}

/** Opens one owner's folder. The system may empty a `cache` one at any time. */
export type ImageFiles = (kind: 'kept' | 'cache', owner: string) => ImageFolder;
