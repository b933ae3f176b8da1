import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { Difference } from './Difference';

interface SumLineProps {
  label: string;
  caption?: string;
  /** Text as it is, or seconds to show as a signed difference. */
  value: string | number;
  /** The sum of the lines above. */
  isResult?: boolean;
}

/** One line of a sum that the reader can check by hand. */
export function SumLine({ label, caption, value, isResult }: SumLineProps): ReactElement {
  const look = { variant: isResult ? 'strong' : 'label', tabular: true } as const;
  return (
    <View accessible className={`flex-row items-center gap-3 ${isResult ? 'border-t border-border pt-2' : ''}`}>
      <View className="flex-1">
        <Text variant={isResult ? 'strong' : 'secondary'} color={isResult ? 'text' : 'body'} numberOfLines={3}>
          {label}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {typeof value === 'number' ? <Difference {...look} seconds={value} /> : <Text {...look}>{value}</Text>}
    </View>
  );
}
