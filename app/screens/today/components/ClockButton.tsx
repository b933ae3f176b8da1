import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { singleTap } from '../../../hooks/time/singleTap';
import { useClockControl } from '../../../hooks/time/useRunControls';
import { usePalette } from '../../../theme/usePalette';
import { Pulse } from './Pulse';

/** Green to clock in, red to clock out. It acts at once, and the toast offers Undo. */
export function ClockButton({ isIn }: { isIn: boolean }): ReactElement {
  const { t } = useTranslation();
  const clock = useClockControl();
  const isOnShow = useIsFocused();
  const { solid, accent } = usePalette().tones[isIn ? 'red' : 'green'];
  return (
    <View>
      {isIn && isOnShow && <Pulse color={accent} />}
      <Touchable
        testID="clock-button"
        onPress={singleTap(() => clock(isIn ? 'out' : 'in'))}
        className="h-[100px] w-[100px] items-center justify-center gap-0.5 rounded-full px-1.5"
        style={{ backgroundColor: solid, boxShadow: `0 4px 10px ${accent}4D` }}
      >
        <Icon name="power" size={32} color="onSolid" />
        <Text variant="label" weight="bold" color="onSolid" numberOfLines={1} adjustsFontSizeToFit>
          {t(isIn ? 'time.clock.out' : 'time.clock.in')}
        </Text>
      </Touchable>
    </View>
  );
}
