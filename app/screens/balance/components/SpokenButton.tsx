import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text, Touchable } from '../../../components';

/** A button of bare figures, which a screen reader says as `sentence`. */
export function SpokenButton({
  sentence,
  children,
  ...props
}: { sentence: string } & ComponentProps<typeof Touchable>): ReactElement {
  // In a browser a button's name must hold what it shows (WCAG 2.5.3), so there the sentence follows the figures.
  const isBrowser = Platform.OS === 'web';
  return (
    <Touchable aria-label={isBrowser ? undefined : sentence} {...props}>
      {children}
      {isBrowser && <Text className="absolute h-px w-px overflow-hidden opacity-0">{sentence}</Text>}
    </Touchable>
  );
}
