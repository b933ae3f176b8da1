import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from 'react-native-paper';
import type { IconName } from '../theme/icons';
import { FONTS, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  testID?: string;
}

export const StatusChip = memo(function StatusChip({ label, tone, icon, testID }: StatusChipProps): ReactElement {
  const { tint, text } = usePalette().tones[tone];
  // The wrapper is what a screen reader meets: Paper would announce a chip without an action as a disabled button.
  return (
    <View accessible testID={testID} className="pointer-events-none max-w-full flex-row">
      <Chip
        compact
        accessibilityRole="text"
        icon={icon && (() => <Icon name={icon} size={14} color={tone} />)}
        style={{ backgroundColor: tint, borderRadius: 999, flexShrink: 1 }}
        textStyle={{
          color: text,
          fontFamily: FONTS.semibold,
          fontSize: 12,
          lineHeight: 16,
          minHeight: 16,
          marginVertical: 4,
          marginLeft: icon ? 4 : 10,
          marginRight: 10,
        }}
      >
        {label}
      </Chip>
    </View>
  );
});
