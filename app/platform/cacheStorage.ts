import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from './ids';
import type { KeyValue } from './keyValue';

// Android cannot read back a value of over 2 MB, and a character takes up to three bytes.
const PART_LENGTH = 500_000;
const SPLIT = /^parts:([\w-]+):(\d+)$/;

const partKeysOf = (key: string, header: string | null): string[] => {
  const [, stamp, count] = SPLIT.exec(header ?? '') ?? [];
  return Array.from({ length: Number(count ?? 0) }, (_, index) => `${key}#${stamp}#${index}`);
};

function splitIntoParts(value: string): string[] {
  // A cut never falls inside an emoji, whose halves would not survive being stored apart.
  const cutAt = (index: number): number => index + Number((value.codePointAt(index - 1) ?? 0) > 0xffff);
  return Array.from({ length: Math.ceil(value.length / PART_LENGTH) }, (_, index) =>
    value.slice(cutAt(index * PART_LENGTH), cutAt((index + 1) * PART_LENGTH)),
  );
}

async function replace(key: string, write: () => Promise<void>): Promise<void> {
  const oldParts = partKeysOf(key, await AsyncStorage.getItem(key).catch(() => null));
  await write();
  if (oldParts.length > 0) await AsyncStorage.multiRemove(oldParts);
}

/** For copies of the server's records. A long value is stored in parts, and its header written last. */
export const cacheStorage: KeyValue = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  removeItem: (key) => replace(key, () => AsyncStorage.removeItem(key)),

  async getItem(key) {
    const value = await AsyncStorage.getItem(key);
    const partKeys = partKeysOf(key, value);
    if (partKeys.length === 0) return value;
    const parts = await Promise.all(partKeys.map((partKey) => AsyncStorage.getItem(partKey)));
    return parts.includes(null) ? null : parts.join('');
  },

  setItem: (key, value) =>
    replace(key, async () => {
      if (value.length <= PART_LENGTH) return AsyncStorage.setItem(key, value);
      const parts = splitIntoParts(value);
      const header = `parts:${newId()}:${parts.length}`;
      await AsyncStorage.multiSet(partKeysOf(key, header).map((partKey, index) => [partKey, parts[index] ?? '']));
      await AsyncStorage.setItem(key, header);
    }),
};
