import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Still seen, but out of reach of taps, screen readers and, in the browser build, the keyboard. */
export function Inert({ when = true, ...props }: ViewProps & { when?: boolean }): ReactElement {
  const browserOnly = { inert: when };
  return (
    <View
      // Without this, React Native would add and remove the native view, and its children would lose their state.
      collapsable={false}
      aria-hidden={when}
      style={{ pointerEvents: when ? 'none' : 'auto' }}
      {...browserOnly}
      {...props}
    />
  );
}
