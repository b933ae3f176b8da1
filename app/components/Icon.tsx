import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { inkOf, type Ink } from './Text';

/** Hidden from screen readers: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'muted',
}: {
  name: IconName;
  size?: number;
  color?: Ink;
}): ReactElement {
  return <Ionicons name={name} size={size} color={inkOf(usePalette(), color)} aria-hidden />;
});

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  solid?: boolean;
}

export const IconCircle = memo(function IconCircle({
  icon,
  tone = 'blue',
  size = 40,
  solid = false,
}: IconCircleProps): ReactElement {
  const colors = usePalette().tones[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: solid ? colors.solid : colors.tint }}
    >
      <Icon name={icon} size={Math.max(18, size / 2)} color={solid ? 'onSolid' : tone} />
    </View>
  );
});
