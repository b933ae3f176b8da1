import type { ReactElement } from 'react';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/tokens';
import { Card } from './Card';
import { IconCircle } from './Icon';
import { Text, type Ink } from './Text';

interface StatTileProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  valueColor?: Ink;
  /** Goes on the bare value. */
  testID?: string;
  onPress?: () => void;
}

/** Shares a `flex-row gap-4` equally with its neighbours. */
export function StatTile({ icon, tone, value, label, valueColor, testID, onPress }: StatTileProps): ReactElement {
  return (
    <Card shape="tile" className="flex-1" accessible onPress={onPress}>
      <IconCircle icon={icon} tone={tone} solid />
      <Text variant="figure" color={valueColor} testID={testID} className="mt-3" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="secondary">{label}</Text>
    </Card>
  );
}
