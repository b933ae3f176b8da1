import { more } from '../screens/more/routes';
import type { Feature } from './feature';

export const FEATURES: readonly Feature[] = [more];
