export interface ToneColors {
  /** Behind white text. */
  solid: string;
  /** Behind `text`. */
  tint: string;
  /** On the page, a card or `tint`. */
  text: string;
  /** Stripes, dots and bars, never text. */
  accent: string;
}

export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'grey';
export type Scheme = 'light' | 'dark';

export interface Palette {
  page: string;
  card: string;
  inset: string;
  border: string;
  text: string;
  body: string;
  muted: string;
  onSolid: string;
  scrim: string;
  headerGradient: readonly [string, string];
  signInGradient: readonly [string, string];
  tones: Record<Tone, ToneColors>;
}

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    page: '#F3F4F6',
    card: '#FFFFFF',
    inset: '#F3F4F6',
    border: '#E5E7EB',
    text: '#111827',
    body: '#374151',
    muted: '#4B5563',
    onSolid: '#FFFFFF',
    scrim: '#00000080',
    headerGradient: ['#FFFFFF', '#F3F4F6'],
    signInGradient: ['#EEF2FF', '#E0E7FF'],
    tones: {
      blue: { solid: '#2563EB', tint: '#DBEAFE', text: '#1D4ED8', accent: '#3B82F6' },
      green: { solid: '#047857', tint: '#D1FAE5', text: '#047857', accent: '#10B981' },
      amber: { solid: '#B45309', tint: '#FEF3C7', text: '#92400E', accent: '#F59E0B' },
      red: { solid: '#DC2626', tint: '#FEE2E2', text: '#B91C1C', accent: '#EF4444' },
      violet: { solid: '#7C3AED', tint: '#EDE9FE', text: '#6D28D9', accent: '#8B5CF6' },
      grey: { solid: '#4B5563', tint: '#E5E7EB', text: '#4B5563', accent: '#9CA3AF' },
    },
  },
  dark: {
    page: '#111827',
    card: '#1F2937',
    inset: '#374151',
    border: '#374151',
    text: '#FFFFFF',
    body: '#D1D5DB',
    muted: '#B0B7C3',
    onSolid: '#FFFFFF',
    scrim: '#000000A6',
    headerGradient: ['#1F2937', '#111827'],
    signInGradient: ['#1E293B', '#0F172A'],
    tones: {
      blue: { solid: '#2563EB', tint: '#1E3A5F', text: '#93C5FD', accent: '#60A5FA' },
      green: { solid: '#047857', tint: '#12423B', text: '#34D399', accent: '#10B981' },
      amber: { solid: '#B45309', tint: '#47391F', text: '#FBBF24', accent: '#F59E0B' },
      red: { solid: '#DC2626', tint: '#4C2630', text: '#FCA5A5', accent: '#EF4444' },
      violet: { solid: '#7C3AED', tint: '#372F63', text: '#C4B5FD', accent: '#8B5CF6' },
      grey: { solid: '#4B5563', tint: '#374151', text: '#D1D5DB', accent: '#6B7280' },
    },
  },
};

export const SHADOWS = {
  card: '0px 1px 2px rgba(0, 0, 0, 0.1)',
  header: '0px 2px 3px rgba(0, 0, 0, 0.08)',
  raised: '0px 4px 8px rgba(0, 0, 0, 0.25)',
} as const;

/** A bundled font has one family for each weight; `fontWeight` would fall back to the system's on Android. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type Weight = keyof typeof FONTS;
