import type { Palette } from './tokens';

/** The colours that classes can name: `bg-card`, `border-border`, `bg-green-tint`, `bg-blue-solid`, and so on. */
export function colorVariables({ page, card, inset, border, scrim, tones }: Palette): Record<string, string> {
  const shades = Object.entries(tones).flatMap(([tone, colors]) =>
    Object.entries(colors).map(([shade, color]) => [`${tone}-${shade}`, color]),
  );
  return { page, card, inset, border, scrim, ...Object.fromEntries(shades) };
}
