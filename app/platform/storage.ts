import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValue } from './keyValue';

/** For what exists nowhere else: unsent changes, the session and preferences. */
export const storage: KeyValue = AsyncStorage;
