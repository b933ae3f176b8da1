import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

// Hermes has no global `crypto`, which plain `nanoid()` would call.
export const newId: () => string = customRandom(urlAlphabet, 21, (size) => getRandomValues(new Uint8Array(size)));
