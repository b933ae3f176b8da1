import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  daySeconds,
  formatDuration,
  presencesSoFar,
  presentSeconds,
  shiftsOf,
  unbookedSeconds,
  yearOf,
  type Presence,
} from '../../../domain';
import { Button, Card, EmptyState, Loading, Screen, Text } from '../../components';
import { askForEnd } from '../../context/endQuestion';
import { useDayRecords } from '../../hooks/time/useDayRecords';
import { useDay, useNow } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { useSyncControls } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/feature';
import { DatePager } from './components/DatePager';
import { PresenceSheet } from './components/PresenceSheet';
import { ShiftCard } from './components/ShiftCard';
import { UnbookedBanner } from './components/UnbookedBanner';

function Figure({ label, seconds, testID }: { label: string; seconds: number; testID: string }): ReactElement {
  return (
    <View className="flex-1 items-center">
      <Text variant="figure" testID={testID}>
        {formatDuration(seconds)}
      </Text>
      <Text variant="secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function WorkingTimeScreen({ route }: ScreenProps<'WorkingTime'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, zone } = useDay();
  const moment = { now: useNow(), zone };
  const [date, setDate] = useState(route.params?.date ?? today);
  const [editing, setEditing] = useState<{ presence: Presence | null } | null>(null);
  const records = useDayRecords(date);
  const { entries = [], presences = [] } = records ?? {};
  const soFar = presencesSoFar(date, presences, moment);
  const shifts = shiftsOf(soFar, zone);
  const unbooked = unbookedSeconds(date, presences, entries, moment);

  // After midnight an open presence shows a part that is not yet a record of its own.
  const recordOf = (id: string): Presence | undefined =>
    presences.find((each) => each.id === id) ?? presences.find(({ to }) => to === null);
  const open = (presence: Presence): void =>
    presence.needsReview ? askForEnd({ resource: 'presence', id: presence.id }) : setEditing({ presence });

  return (
    <Screen
      title={t('time.working.title')}
      onRefresh={useSyncControls().syncNow}
      footer={
        <DatePager
          unit="day"
          date={date}
          label={format.date(date, yearOf(date) === yearOf(today) ? 'weekdayShort' : 'weekdayMedium')}
          caption={date === today ? t('time.today.title') : undefined}
          isCurrent={date === today}
          onStep={setDate}
          onJump={setDate}
        />
      }
    >
      {records ? (
        <Card className="flex-row">
          <Figure label={t('time.working.present')} testID="present-total" seconds={presentSeconds(soFar, zone)} />
          <Figure
            label={t('time.working.breaks')}
            testID="break-total"
            seconds={shifts.reduce((sum, { breakBefore }) => sum + breakBefore, 0)}
          />
          <Figure
            label={t('time.working.booked')}
            testID="booked-total"
            seconds={daySeconds(date, entries, moment.now)}
          />
        </Card>
      ) : (
        <Loading />
      )}
      {unbooked > 0 && <UnbookedBanner date={date} seconds={unbooked} />}
      <View>
        {shifts.map((shift) => {
          const record = recordOf(shift.presence.id);
          return (
            record && <ShiftCard key={shift.presence.id} shift={shift} record={record} onPress={() => open(record)} />
          );
        })}
        {records && shifts.length === 0 && (
          <EmptyState icon="business-outline" title={t('time.working.empty')} hint={t('time.working.emptyHint')} />
        )}
      </View>
      <Button
        icon="add"
        variant="tinted"
        testID="add-presence"
        label={t('time.working.add')}
        onPress={() => setEditing({ presence: null })}
      />
      {editing && <PresenceSheet presence={editing.presence} date={date} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
