import type { Fault, Receipt } from '../../domain';
import type { ImageBytes, ImageFolder } from '../platform/imageFolder';
import { idOfImage, nextImageName } from './imageNames';
import { reportFailure, type JsonStorage } from './jsonStorage';
import type { LocalStore } from './localStore';

export interface UnsentImage {
  /** Its receipt's id. */
  id: string;
  name: string;
  /**
   * `unsaved`: a photo with no receipt yet. `unknown`: a request went out and no answer came, so the server may hold it.
   * `refused`: it waits for the user.
   */
  status: 'unsaved' | 'waiting' | 'unknown' | 'refused';
  refusal?: Fault;
}

/** Stored under the image's name before its request; with a refusal, after the answer. */
interface Mark {
  refusal?: Fault;
}

/** The images that exist only on this device. Whatever writes is called inside `LocalStore.update`. */
export class UnsentImages {
  /** Ids made in this session, for which history need not be searched. */
  private readonly fresh = new Set<string>();

  constructor(
    readonly folder: ImageFolder,
    private readonly marks: JsonStorage,
    private readonly store: LocalStore,
  ) {}

  /** Stores a receipt's newest image and returns its name. Earlier ones stay until the receipt is saved. */
  async add(id: string, bytes: ImageBytes, now: number): Promise<string> {
    const name = nextImageName(id, await this.folder.list(), now);
    await this.folder.write(name, bytes).catch(reportFailure);
    this.fresh.add(id);
    return name;
  }

  async remove(id: string): Promise<void> {
    await this.removeFiles(await this.namesOf(id));
  }

  newestOf = async (id: string): Promise<string | undefined> => (await this.namesOf(id)).pop();

  /** Read from storage, since another browser tab may have sent it. */
  async isOutcomeUnknown(id: string): Promise<boolean> {
    const name = await this.newestOf(id);
    return name !== undefined && (await this.statusOf(name)).status === 'unknown';
  }

  mark = (name: string, mark: Mark): Promise<void> => this.marks.write(name, mark);

  unmark = (name: string): Promise<void> => this.marks.remove(name);

  /** Lists the images, and drops those that are certainly not needed. `onUploaded` sees a file before it goes. */
  async survey(onUploaded: (receipt: Receipt, name: string) => Promise<void>): Promise<UnsentImage[]> {
    const names = (await this.folder.list()).sort();
    const images: UnsentImage[] = [];
    for (const [id, name] of new Map(names.map((each) => [idOfImage(each), each]))) {
      const receipt = await this.receiptOf(id);
      const isSettled = !!receipt?.deleted && this.store.view('receipts').syncOf(id) === 'synced';
      const own = names.filter((each) => idOfImage(each) === id);
      if (receipt?.remoteImageKey) await onUploaded(receipt, name);
      if (receipt?.remoteImageKey || isSettled) {
        // A file that cannot be removed now is met again by the next survey.
        await this.removeFiles(own).catch(() => undefined);
      } else if (receipt) {
        await this.removeFiles(own.slice(0, -1)).catch(() => undefined);
        images.push({ id, name, ...(receipt.deleted ? { status: 'waiting' } : await this.statusOf(name)) });
      } else {
        images.push({ id, name, status: receipt === null ? 'unsaved' : 'waiting' });
      }
    }
    return images;
  }

  /** Null where there is none, and undefined where that cannot be told until the next pull. */
  private async receiptOf(id: string): Promise<Receipt | null | undefined> {
    const atHand = this.store.view('receipts').find(id);
    if (atHand || this.fresh.has(id)) return atHand ?? null;
    await this.store.load('receipts', 'every');
    const view = this.store.view('receipts');
    return view.find(id) ?? (view.isWhole('every') ? null : undefined);
  }

  private async statusOf(name: string): Promise<Pick<UnsentImage, 'status' | 'refusal'>> {
    const mark = await this.marks.read<Mark>(name).catch((): Mark => ({}));
    if (!mark) return { status: 'waiting' };
    return mark.refusal ? { status: 'refused', refusal: mark.refusal } : { status: 'unknown' };
  }

  private async namesOf(id: string): Promise<string[]> {
    return (await this.folder.list()).filter((name) => idOfImage(name) === id).sort();
  }

  /** Oldest first, so that a crash never leaves an earlier image as the newest. */
  private async removeFiles(names: readonly string[]): Promise<void> {
    for (const name of names) {
      await this.unmark(name);
      await this.folder.remove(name).catch(reportFailure);
    }
  }
}
