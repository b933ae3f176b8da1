import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of whatever can be tapped: at least 44 points, and dimmed while pressed. */
export function Touchable({ className = '', disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? 'opacity-50' : 'opacity-100'} ${className}`}
      {...props}
    />
  );
}
