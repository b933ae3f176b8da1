import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { wallClockAt, workOn } from '../../../domain';
import { Button, Card, IconButton, Loading, Logo, Screen } from '../../components';
import { singleTap } from '../../hooks/time/singleTap';
import { useDayRecords } from '../../hooks/time/useDayRecords';
import { useTimerControls } from '../../hooks/time/useRunControls';
import { useOpenPresence, useRunningEntry } from '../../hooks/time/useRuns';
import { useDay, useNow } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../hooks/useSession';
import { useSyncControls } from '../../hooks/useSync';
import { BalanceTile } from '../balance/components/BalanceTile';
import { NotificationOffer } from '../settings/components/NotificationOffer';
import { SyncNotice } from '../sync/components/SyncNotice';
import { WorkSheet } from '../time/components/WorkSheet';
import { ClockButton } from './components/ClockButton';
import { ClockStatus } from './components/ClockStatus';
import { DayTotal } from './components/DayTotal';
import { OpenQuestions } from './components/OpenQuestions';
import { QuickStarts } from './components/QuickStarts';
import { TimerCard } from './components/TimerCard';
import { TodayEntries } from './components/TodayEntries';

const QUARTER_HOUR_MS = 900_000;

function useGreeting(): string {
  const { t } = useTranslation();
  const { time } = wallClockAt({ now: useNow(QUARTER_HOUR_MS), zone: useDay().zone });
  const [name = ''] = useUser().name.split(' ');
  return t(`time.today.${time < '12:00' ? 'morning' : time < '18:00' ? 'afternoon' : 'evening'}`, { name });
}

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { today } = useDay();
  const records = useDayRecords(today);
  const [running, presence] = [useRunningEntry(), useOpenPresence()];
  const timer = useTimerControls();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Screen
      title={useGreeting()}
      subtitle={format.date(today, 'weekdayLong')}
      leading={<Logo size={40} />}
      action={
        <IconButton
          icon="calendar-number-outline"
          tone="blue"
          label={t('time.week.open')}
          testID="open-week"
          onPress={() => navigation.navigate('Week')}
        />
      }
      onRefresh={useSyncControls().syncNow}
      footer={
        <View className="flex-row gap-3">
          <Button
            icon="add"
            variant="tinted"
            label={t('time.entry.add')}
            testID="add-entry"
            className="flex-1"
            onPress={() => navigation.navigate('EntryEditor')}
          />
          {running ? (
            <Button
              icon="stop"
              tone="red"
              label={t('time.timer.stop')}
              testID="stop-timer"
              className="flex-1"
              onPress={singleTap(timer.stop)}
            />
          ) : (
            <Button
              icon="play"
              label={t('time.timer.start')}
              testID="start-timer"
              className="flex-1"
              onPress={singleTap(() => setIsChoosing(true))}
            />
          )}
        </View>
      }
    >
      <OpenQuestions />
      <Card padded={false}>
        <View className="flex-row items-center gap-5 px-4 pt-4">
          <DayTotal entries={records?.entries} />
          <ClockButton isIn={presence !== undefined} />
        </View>
        <ClockStatus presences={records?.presences} open={presence} />
        <Divider />
        <TimerCard entry={running} onStart={() => setIsChoosing(true)} />
      </Card>
      <QuickStarts runningTaskId={running?.taskId} onChoose={() => setIsChoosing(true)} />
      <SyncNotice />
      {records ? <TodayEntries {...records} /> : <Loading />}
      {(running || presence) && <NotificationOffer message={t('time.reminderOffer')} />}
      <BalanceTile />
      {isChoosing && (
        <WorkSheet
          title={t('time.timer.start')}
          onClose={() => setIsChoosing(false)}
          onPick={({ task }) => timer.start(workOn(task))}
        />
      )}
    </Screen>
  );
}
