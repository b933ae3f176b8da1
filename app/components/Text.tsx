import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONTS, type Palette, type Tone, type Weight } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export type Ink = Tone | 'text' | 'body' | 'muted' | 'onSolid';

export const inkOf = (palette: Palette, ink: Ink): string =>
  ink === 'text' || ink === 'body' || ink === 'muted' || ink === 'onSolid' ? palette[ink] : palette.tones[ink].text;

const VARIANTS = {
  caption: { size: 12, line: 16, weight: 'regular', ink: 'muted' },
  secondary: { size: 14, line: 20, weight: 'regular', ink: 'muted' },
  label: { size: 14, line: 20, weight: 'medium', ink: 'body' },
  body: { size: 16, line: 22, weight: 'regular', ink: 'text' },
  strong: { size: 16, line: 22, weight: 'semibold', ink: 'text' },
  heading: { size: 18, line: 24, weight: 'semibold', ink: 'text' },
  title: { size: 20, line: 26, weight: 'bold', ink: 'text' },
  figure: { size: 24, line: 30, weight: 'bold', ink: 'text' },
  clock: { size: 36, line: 44, weight: 'bold', ink: 'text' },
} satisfies Record<string, { size: number; line: number; weight: Weight; ink: Ink }>;

/** The system's large type enlarges every variant up to this size, so that a clock still fits its card. */
const LARGEST_SIZE = 36;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: Ink;
  weight?: Weight;
  /** Digits of equal width, for figures that tick or line up. `figure` and `clock` always have them. */
  tabular?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  weight,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { size, line, ...usual } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1.25, LARGEST_SIZE / size)}
      {...props}
      style={[
        {
          fontSize: size,
          lineHeight: line,
          fontFamily: FONTS[weight ?? usual.weight],
          color: inkOf(palette, color ?? usual.ink),
        },
        (tabular ?? (variant === 'figure' || variant === 'clock')) && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
});
