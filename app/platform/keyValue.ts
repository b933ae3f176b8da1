/** The part of AsyncStorage that the store relies on. Only a write of a single key is atomic. */
export interface KeyValue {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Orders access to storage that another copy of the app, such as a second browser tab, also writes. */
export interface StorageGuard {
  exclusively<T>(task: (changedElsewhere: boolean) => Promise<T>): Promise<T>;
  /** Tells the other copies that this one has written. */
  announceWrite(): void;
  onWriteElsewhere(listener: () => void): () => void;
}
