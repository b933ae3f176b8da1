import { more } from '../screens/more/routes';
import { sync } from '../screens/sync/routes';
import type { Feature } from './feature';

export const FEATURES: readonly Feature[] = [more, sync];
