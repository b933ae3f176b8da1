import { memo, type ReactElement } from 'react';
import { Image } from 'react-native';

export const Logo = memo(function Logo({ size }: { size: number }): ReactElement {
  return <Image source={require('../../assets/logo.png')} aria-hidden style={{ width: size, height: size }} />;
});
