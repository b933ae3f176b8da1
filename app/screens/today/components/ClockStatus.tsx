import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, presencesSoFar, presentSeconds, shiftsOf, type Presence } from '../../../../domain';
import { Icon, IconCircle, SyncBadge, Text, Touchable } from '../../../components';
import { useDay, useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useUnsynced } from '../../../hooks/useSync';
import { clockOn, clockRange, joined } from '../../time/timeTexts';

/** Whether the user is clocked in, and for how long today. It leads to the day's working time. */
export function ClockStatus({ presences = [], open }: { presences?: Presence[]; open?: Presence }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { today, zone } = useDay();
  const soFar = presencesSoFar(today, presences, { now: useNow(), zone });
  const shifts = shiftsOf(soFar, zone).map(({ presence }) => presence);
  const latest = open ?? shifts.at(-1);
  const unsynced = useUnsynced();
  const earlierUnsynced = presences.filter(
    ({ id }) => id !== latest?.id && unsynced.some(({ record }) => record.id === id),
  );

  const state = open
    ? t('time.clock.inSince', { time: clockOn(format, open.date, open.from, today) })
    : latest?.to
      ? t('time.clock.outAt', { time: format.clock(latest.to) })
      : t('time.clock.notIn');
  return (
    <Touchable
      testID="clock-status"
      onPress={() => navigation.navigate('WorkingTime', open && shifts.length === 0 ? { date: open.date } : undefined)}
      className="flex-row items-center gap-3 px-4 pb-2.5 pt-2"
    >
      <IconCircle icon={open ? 'business' : 'business-outline'} tone={open ? 'green' : 'grey'} />
      <View className="flex-1">
        <Text variant="strong">{state}</Text>
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
          <Text variant="secondary" tabular>
            {shifts.length > 0
              ? t('time.clock.present', { duration: formatDuration(presentSeconds(soFar, zone)) })
              : t('time.working.title')}
          </Text>
          {latest && <SyncBadge resource="presence" id={latest.id} />}
        </View>
        {earlierUnsynced.map((presence) => (
          <View key={presence.id} className="mt-1 flex-row flex-wrap items-center gap-x-2">
            <Text variant="secondary">
              {joined(
                presence.date !== today && format.date(presence.date, 'weekday'),
                clockRange(format, presence.from, presence.to),
              )}
            </Text>
            <SyncBadge resource="presence" id={presence.id} />
          </View>
        ))}
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}
