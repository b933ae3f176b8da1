import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';

/** Hidden from screen readers, which hear each row or day in words. */
export function Legend({ keys }: { keys: readonly { label: string; color: string }[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {keys.map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className="h-3 w-3 rounded" style={{ backgroundColor: color }} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
