import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { PALETTES } from '../../../theme/tokens';

/** The dark ground on which a photo is worked on. It takes what room a sheet has. */
export function Stage({ className = '', ...props }: ViewProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View
      className={`shrink items-center justify-center overflow-hidden web:touch-none web:select-none ${className}`}
      style={{ height, backgroundColor: PALETTES.dark.page }}
      {...props}
    />
  );
}
