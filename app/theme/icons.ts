import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Goes with a message in that tone, so that colour never carries the meaning alone. */
export const TONE_ICONS: Record<Tone, IconName> = {
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
  blue: 'information-circle',
  violet: 'information-circle',
  grey: 'information-circle',
};
