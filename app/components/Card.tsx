import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const RADII = { row: 'rounded-lg', tile: 'rounded-xl', panel: 'rounded-2xl' };

interface CardProps extends Omit<TouchableProps, 'style' | 'hitSlop'> {
  shape?: keyof typeof RADII;
  /** A coloured edge down the left. */
  stripe?: Tone;
  padded?: boolean;
}

/** With `onPress` the whole card is one button, so it must hold no other. */
export function Card({ shape = 'panel', stripe, padded = true, className = '', ...props }: CardProps): ReactElement {
  const { tones } = usePalette();
  const look = {
    className: `bg-card ${RADII[shape]} ${padded ? 'p-4' : ''} ${className}`,
    style: { boxShadow: SHADOWS.card, ...(stripe && { borderLeftWidth: 4, borderLeftColor: tones[stripe].accent }) },
  };
  return props.onPress ? <Touchable {...look} {...props} /> : <View {...look} {...props} />;
}

/** Stands over a card or a list. Its children, such as a total or a compact button, go at the right. */
export function SectionHeading({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="heading" role="heading" aria-level={2} className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}
