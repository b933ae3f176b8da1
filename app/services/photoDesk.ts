import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  enclose,
  RuleError,
  turnCrop,
  WHOLE_PHOTO,
  type Crop,
  type Reader,
  type ReceiptSuggestion,
} from '../../domain';
import type { ImageBytes } from '../platform/imageFolder';
import type { Photo } from '../platform/photo';
import { photoEditor } from '../platform/photoEditor';
import { textRecognizer } from '../platform/textRecognizer';
import { encodeForUpload, locateReceipt, openPhoto, readReceipt, readsUpright } from './scanning';

/** After this long, saving goes on without the suggestions. */
const PATIENCE_MS = 20_000;

export interface DeskState {
  photo: Photo | null;
  crop: Crop;
  isOpening: boolean;
  /** The photo or its crop is no longer what is saved. */
  isChanged: boolean;
  reading: 'none' | 'running' | 'done' | 'failed';
  progress: number;
  suggestion: ReceiptSuggestion | null;
}

/** The photo of the receipt that is being edited: its upright copy, its crop, and what was read from it. */
export class PhotoDesk {
  readonly state: StoreApi<DeskState> = createStore<DeskState>(() => ({
    photo: null,
    crop: WHOLE_PHOTO,
    isOpening: false,
    isChanged: false,
    reading: 'none',
    progress: 0,
    suggestion: null,
  }));
  private opening: Promise<unknown> = Promise.resolve();
  private readings: Promise<unknown> = Promise.resolve();
  private stopReading = new AbortController();
  private isCropChosen = false;
  /** The app may turn a new photo, until the user has. */
  private mayTurn = false;
  private readonly copies: string[] = [];

  constructor(private readonly reader: Reader) {}

  /** For an image that is already cropped and saved. */
  show(uri: Promise<string>): Promise<void> {
    this.isCropChosen = true;
    return this.whileOpening(async () => this.state.setState({ photo: this.own(await openPhoto(await uri)) }));
  }

  /** Crops and reads a new photo. Where it cannot be opened, this rejects and the former one stays. */
  scan(uri: Promise<string>): Promise<void> {
    return this.whileOpening(async () => {
      const photo = this.own(await openPhoto(await uri));
      const crop = await locateReceipt(photo);
      this.isCropChosen = false;
      this.mayTurn = true;
      this.state.setState({ suggestion: null });
      this.change(photo, crop);
    });
  }

  turn = (): Promise<void> =>
    this.whileOpening(async () => {
      const { photo } = this.state.getState();
      if (!photo) return;
      this.mayTurn = false;
      const turned = this.own(await openPhoto(photo.uri, { turn: true }));
      this.change(turned, turnCrop(this.state.getState().crop));
    });

  chooseCrop = (crop: Crop): void => {
    const { photo } = this.state.getState();
    this.isCropChosen = true;
    if (photo) this.change(photo, crop);
  };

  whenOpen = (): Promise<unknown> => this.opening;

  /** Resolves when the reading has ended, or has taken too long to wait for. */
  async whenRead(): Promise<void> {
    if (this.state.getState().reading !== 'running') return;
    await new Promise<void>((resolve) => {
      const finish = (): void => (clearTimeout(timer), stopListening(), resolve());
      const timer = setTimeout(finish, PATIENCE_MS);
      const stopListening = this.state.subscribe(({ reading }) => reading !== 'running' && finish());
    });
  }

  /** The image to keep and upload. */
  async encode(): Promise<ImageBytes> {
    await this.opening;
    if (textRecognizer.checksCrop && !this.isCropChosen) await this.whenRead();
    const { photo, crop } = this.state.getState();
    if (!photo) throw new RuleError('not_an_image');
    return encodeForUpload(photo, crop);
  }

  /** Stops reading and deletes the temporary copies. */
  async close(): Promise<void> {
    await this.opening;
    this.stopReading.abort();
    // On iOS, a file that goes just as ML Kit opens it is a crash.
    await this.readings;
    this.copies.splice(0).forEach(photoEditor.discard);
  }

  private own(photo: Photo): Photo {
    this.copies.push(photo.uri);
    return photo;
  }

  private whileOpening(task: () => Promise<void>): Promise<void> {
    const done = this.opening.then(() => {
      this.state.setState({ isOpening: true });
      return task().finally(() => this.state.setState({ isOpening: false }));
    });
    this.opening = done.catch(() => undefined);
    return done;
  }

  private change(photo: Photo, crop: Crop): void {
    this.stopReading.abort();
    this.stopReading = new AbortController();
    const { signal } = this.stopReading;
    const show = (state: Partial<DeskState>): void => void (signal.aborted || this.state.setState(state));
    show({ photo, crop, isChanged: true, reading: 'running', progress: 0 });
    const reading = this.read(photo, crop, signal, (progress) => show({ progress }));
    this.readings = Promise.all([this.readings, reading.then(show, () => show({ reading: 'failed' }))]);
  }

  private async read(
    photo: Photo,
    crop: Crop,
    signal: AbortSignal,
    onProgress: (share: number) => void,
  ): Promise<Partial<DeskState>> {
    const options = { ...this.reader, signal, onProgress };
    if (this.isCropChosen) {
      // What the user has cut away, such as a second receipt, must not be read.
      const part = this.own(await openPhoto(photo.uri, { crop }));
      return { reading: 'done', suggestion: (await readReceipt(part, WHOLE_PHOTO, options)).suggestion };
    }
    const { suggestion, printArea = crop } = await readReceipt(photo, crop, options);
    const safeCrop = enclose(crop, printArea);
    if (!suggestion.amount && !suggestion.date) await this.turnUpright(photo, safeCrop, signal);
    return { reading: 'done', suggestion, crop: safeCrop };
  }

  /** A phone held flat over a table cannot tell which way is up. Where a turn helps, a new reading replaces this one. */
  private async turnUpright(photo: Photo, crop: Crop, signal: AbortSignal): Promise<void> {
    const isWanted = (): boolean => this.mayTurn && !signal.aborted;
    for (let turns = 1; turns < 4 && isWanted(); turns++) {
      [photo, crop] = [this.own(await openPhoto(photo.uri, { turn: true })), turnCrop(crop)];
      if (!(await readsUpright(photo, crop, this.reader)) || !isWanted()) continue;
      this.mayTurn = false;
      this.change(photo, crop);
    }
  }
}
