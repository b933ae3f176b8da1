import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { announce } from '../platform/announce';
import { TONE_ICONS, type IconName } from '../theme/icons';
import type { Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
  /** Compact buttons, shown under the message. */
  children?: ReactNode;
}

/** A notice that stays in the page. A red one is spoken by screen readers when it appears. */
export function Banner({ message, title, tone = 'blue', icon, testID, children }: BannerProps): ReactElement {
  const { tint } = usePalette().tones[tone];
  const alert = tone === 'red' ? message : undefined;
  useEffect(() => announce(alert), [alert]);
  return (
    <View testID={testID} className="flex-row gap-3 rounded-xl p-3" style={{ backgroundColor: tint }}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={title ? 'body' : tone} role={alert ? 'alert' : undefined}>
          {message}
        </Text>
        {children ? <View className="mt-2 flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
    </View>
  );
}
