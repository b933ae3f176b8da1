import pLimit from 'p-limit';
import { z } from 'zod';
import type { ImageBytes, ImageFolder } from '../../platform/imageFolder';
import { idOfImage, nextImageName } from '../../store/imageNames';
import type { Session } from '../session';

export type ImageSize = 'thumb' | 'full';

/** About 10 MB of each. The oldest copies go first. */
const MOST_KEPT: Record<ImageSize, number> = { thumb: 400, full: 20 };
const DOWNLOAD_TIMEOUT_MS = 60_000;

// A JPEG begins with this byte, and a captive portal's page does not.
const imageShape = z.custom<ArrayBuffer>((data) => new Uint8Array(data as ArrayBuffer)[0] === 0xff);

/** Uploaded receipts' images, with a bounded number of copies for use offline. */
export class ServerImages {
  private readonly folders: Record<ImageSize, ImageFolder>;
  private names: Partial<Record<ImageSize, string[]>> = {};
  private readonly downloading = pLimit(3);
  private readonly writing = pLimit(1);

  constructor(
    private readonly session: Session,
    owner: string,
  ) {
    const { imageFiles } = session.device;
    this.folders = { thumb: imageFiles('cache', `${owner}/thumb`), full: imageFiles('cache', `${owner}/full`) };
  }

  /** Hands `read` the image's URI. Where it fails, the system may have emptied the cache, so that is listed anew. */
  async open<T>(id: string, size: ImageSize, read: (uri: string) => Promise<T>): Promise<T> {
    return read(await this.uriOf(id, size)).catch((error: unknown) => {
      this.names = {};
      throw error;
    });
  }

  /** Where the server cannot be reached, the other size stands in. */
  async uriOf(id: string, size: ImageSize): Promise<string> {
    try {
      return (await this.stored(id, size)) ?? (await this.keep(id, size, await this.download(id, size)));
    } catch (error) {
      const other = await this.stored(id, size === 'full' ? 'thumb' : 'full');
      if (!other) throw error;
      return other;
    }
  }

  keep(id: string, size: ImageSize, bytes: ImageBytes): Promise<string> {
    const folder = this.folders[size];
    return this.writing(async () => {
      if (this.session.signal.aborted) throw new Error('The session has ended.');
      const names = (await folder.list()).sort();
      const name = nextImageName(id, names, this.session.device.moment().now);
      await folder.write(name, bytes);
      names.push(name);
      const evicted = names.splice(0, names.length - MOST_KEPT[size]);
      this.names[size] = names;
      for (const each of evicted) await folder.remove(each);
      return folder.uriOf(name);
    });
  }

  async wipe(): Promise<void> {
    await this.writing(() => Promise.all([this.folders.thumb.clear(), this.folders.full.clear()]));
  }

  private async stored(id: string, size: ImageSize): Promise<string | undefined> {
    const names = (this.names[size] ??= await this.folders[size].list());
    const name = names.find((each) => idOfImage(each) === id);
    return name && this.folders[size].uriOf(name);
  }

  private async download(id: string, size: ImageSize): Promise<ImageBytes> {
    const url = `/receipts/${id}/image${size === 'thumb' ? '?size=thumb' : ''}`;
    const request = { url, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS } as const;
    return new Uint8Array(await this.downloading(() => this.session.api.request<ArrayBuffer>(request, imageShape)));
  }
}
