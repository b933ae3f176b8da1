import { createStore, type StoreApi } from 'zustand/vanilla';
import { folderOf } from '../../store/savedSession';
import { UnsentImages, type UnsentImage } from '../../store/unsentImages';
import { isFinal } from '../http';
import { RetryLoop } from '../retryLoop';
import type { Session } from '../session';
import { sendImage } from './sendImage';
import { ServerImages } from './serverImages';

export interface UploadState {
  images: readonly UnsentImage[];
  sending: { id: string; share: number } | null;
}

/** Sends receipts' images apart from the sync queue, so that a photo never delays a clock-out. */
export class UploadLane {
  readonly state: StoreApi<UploadState> = createStore<UploadState>(() => ({ images: [], sending: null }));
  readonly unsent: UnsentImages;
  readonly uploaded: ServerImages;
  readonly run: RetryLoop['run'];
  private readonly held = new Set<{ id: string }>();

  constructor(private readonly session: Session) {
    const { device, saved, storage, store, signal } = session;
    this.unsent = new UnsentImages(device.imageFiles('kept', folderOf(saved)), storage.within('upload'), store);
    this.uploaded = new ServerImages(session, folderOf(saved));
    this.run = new RetryLoop(() => this.round(), { later: device.later, signal }).run;
  }

  async open(): Promise<void> {
    const { store, sync } = this.session;
    // The first round tries again.
    await this.refresh().catch(() => undefined);
    let seen = this.drafts();
    store.state.subscribe(() => {
      const drafts = this.drafts();
      if (drafts !== seen) void this.run();
      seen = drafts;
    });
    // The server is back, so the delay that its absence built up need not be waited out.
    sync.state.subscribe((now, before) => before.problem && !now.problem && void this.run());
    void this.run();
  }

  /** Keeps a draft from being sent, and so locked, while someone edits it. Returns how to let go. */
  hold(id: string): () => void {
    const hold = { id };
    this.held.add(hold);
    return () => void (this.held.delete(hold) && this.run());
  }

  /** The images that the queue's own count leaves out. */
  unsyncedCount(): number {
    const view = this.session.store.view('receipts');
    return this.state.getState().images.filter(({ id }) => view.syncOf(id) === 'synced').length;
  }

  /** Shows what is on the device now. It is also where an uploaded image stops being kept. */
  async refresh(): Promise<void> {
    const { folder } = this.unsent;
    if (this.state.getState().images.length === 0 && (await folder.list()).length === 0) return;
    const keepCopy = async ({ id }: { id: string }, name: string): Promise<void> =>
      void (await folder
        .read(name)
        .then((bytes) => this.uploaded.keep(id, 'full', bytes))
        .catch(() => undefined));
    await this.session.store.update(async () => this.state.setState({ images: await this.unsent.survey(keepCopy) }));
  }

  async wipe(): Promise<void> {
    await Promise.all([this.unsent.folder.clear(), this.uploaded.wipe()]);
  }

  /** Changes whenever a round could do something new. */
  private drafts(): string {
    const view = this.session.store.view('receipts');
    const ids = new Set([...view.pinned(), ...this.state.getState().images].map(({ id }) => id));
    const facts = [...ids].map((id) => [id, view.find(id)?.storedAt, view.find(id)?.version, view.syncOf(id)]);
    return JSON.stringify([view.isWhole([]), facts]);
  }

  private isDue({ id, status }: UnsentImage): boolean {
    const view = this.session.store.view('receipts');
    const receipt = view.find(id);
    const isConfirmedDraft = receipt?.state === 'draft' && !receipt.deleted && view.syncOf(id) === 'synced';
    const isHeld = [...this.held].some((hold) => hold.id === id);
    return isConfirmedDraft && (status === 'unknown' || (status === 'waiting' && !isHeld));
  }

  private async round(): Promise<void> {
    await this.refresh();
    const failures: unknown[] = [];
    for (const image of this.state.getState().images) {
      if (!this.isDue(image)) continue;
      // One image that always fails holds up no other, but a server that is out of reach ends the round.
      if (failures.length > 0) await this.session.api.changes();
      await this.send(image).catch((error: unknown) => failures.push(error));
      this.state.setState({ sending: null });
      await this.refresh();
    }
    if (failures.length > 0) throw failures[0];
  }

  private async send(image: UnsentImage): Promise<void> {
    const { store } = this.session;
    const { id, name } = image;
    // In one turn with the check, so that no edit slips in between it and the lock.
    const isLocked = await store.update(async () => {
      if (!this.isDue(image) || (await this.unsent.newestOf(id)) !== name) return false;
      await this.unsent.mark(name, {});
      return true;
    });
    if (!isLocked) return;
    const showProgress = (share: number): void => this.state.setState({ sending: { id, share } });
    showProgress(0);
    try {
      const receipt = await sendImage(this.session, this.unsent.folder, image, showProgress);
      await store.update((touch) => {
        touch('receipts');
        return store.confirmed('receipts').acceptReply(receipt);
      });
    } catch (error) {
      if (!isFinal(error)) throw error;
      await store.update(() => this.unsent.mark(name, { refusal: error.fault }));
    }
  }
}
