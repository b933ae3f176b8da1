import { RuleError } from '../../domain';
import type { KeyValue } from '../platform/keyValue';

/** Raise it only together with a migration: whatever a release stored must open in every later one. */
export const STORAGE_ROOT = 'tth/1/';

/** JSON values under one key prefix. */
export class JsonStorage {
  constructor(
    private readonly storage: KeyValue,
    private readonly prefix: string,
  ) {}

  within(folder: string): JsonStorage {
    return new JsonStorage(this.storage, `${this.prefix}${folder}/`);
  }

  /** Undefined where nothing is stored. Rejects where the value cannot be read. */
  async read<T>(key: string): Promise<T | undefined> {
    const text = await this.storage.getItem(this.prefix + key);
    return text === null ? undefined : (JSON.parse(text) as T);
  }

  async write(key: string, value: unknown): Promise<void> {
    await this.storage.setItem(this.prefix + key, JSON.stringify(value)).catch(reportFailure);
  }

  async remove(key: string): Promise<void> {
    await this.storage.removeItem(this.prefix + key).catch(reportFailure);
  }

  async keys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length))
      .sort();
  }

  /** Every value in key order. A value that is no longer JSON is left out; a failed read rejects. */
  async readAll<T>(): Promise<Map<string, T>> {
    const keys = await this.keys();
    const values = await Promise.all(keys.map((key) => this.read<T>(key).catch(skipGarbled)));
    return new Map(keys.flatMap((key, index) => (values[index] ? [[key, values[index]] as const] : [])));
  }

  async clear(): Promise<void> {
    await Promise.all((await this.keys()).map((key) => this.remove(key)));
  }
}

/** For a read's `catch`: a value that is no longer JSON counts as absent, while a failed read still rejects. */
export function skipGarbled(error: unknown): undefined {
  if (!(error instanceof SyntaxError)) throw error;
}

export function reportFailure(cause: unknown): never {
  throw Object.assign(new RuleError('storage_failed'), { cause });
}
