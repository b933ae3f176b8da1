import AsyncStorage from '@react-native-async-storage/async-storage';
import { cacheStorage } from '../../app/platform/cacheStorage';

const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;
// The opening quote puts an emoji across each cut.
const LONG = `"${'😀'.repeat(700_000)}"`;

test('a long value is stored in whole characters, in parts that Android can read back', async () => {
  await cacheStorage.setItem('shelf', LONG);
  const stored = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);
  expect(
    stored.filter((value) => Buffer.byteLength(value) > ANDROID_VALUE_LIMIT || !value.isWellFormed()),
  ).toHaveLength(0);
  expect((await cacheStorage.getItem('shelf')) === LONG).toBe(true);
});

test('a value that shrinks leaves no parts behind', async () => {
  await cacheStorage.setItem('shelf', LONG);
  await cacheStorage.setItem('shelf', '[]');
  expect(await AsyncStorage.getAllKeys()).toEqual(['shelf']);
});

test('a value with a part missing reads as missing, not as cut short', async () => {
  await cacheStorage.setItem('shelf', LONG);
  await AsyncStorage.removeItem((await AsyncStorage.getAllKeys()).find((key) => key.endsWith('#1')));
  expect(await cacheStorage.getItem('shelf')).toBeNull();
});
