import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import type { IconName } from '../../../theme/icons';
import type { Tone } from '../../../theme/tokens';

type Key = { label: string } & ({ color: string } | { icon: IconName; tone: Tone });

/** Hidden from screen readers, which hear each row or day in words. */
export function Legend({ keys }: { keys: readonly Key[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {keys.map((key) => (
        <View key={key.label} className="flex-row items-center gap-1.5">
          {'icon' in key ? (
            <Icon name={key.icon} size={14} color={key.tone} />
          ) : (
            <View className="h-3 w-3 rounded" style={{ backgroundColor: key.color }} />
          )}
          <Text variant="caption">{key.label}</Text>
        </View>
      ))}
    </View>
  );
}
