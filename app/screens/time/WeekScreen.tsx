import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  addDays,
  eachDay,
  mondayOf,
  monthOf,
  newestFirst,
  weekdayOf,
  weekNumberOf,
  yearOf,
  type IsoDate,
  type TimeEntry,
} from '../../../domain';
import { IconButton, Loading, Screen, useBodyProps } from '../../components';
import { useDay } from '../../hooks/useClock';
import { useDayTargets } from '../../hooks/useDayTargets';
import { useFormat } from '../../hooks/useFormat';
import { usePreload, useRecords } from '../../hooks/useRecords';
import { useSyncControls } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/feature';
import { DatePager } from './components/DatePager';
import { DayMenu, EntryMenu } from './components/Menus';
import { WeekDay, type Day } from './components/WeekDay';
import { WeekSummary } from './components/WeekSummary';

function useWeek(monday: IsoDate): Day[] | undefined {
  const dates = useMemo(() => eachDay(monday, addDays(monday, 6)), [monday]);
  const entries = useRecords('time-entries', [...new Set(dates.map(monthOf))]);
  usePreload('time-entries', [monthOf(addDays(monday, -7)), monthOf(addDays(monday, 13))]);
  const { zone } = useDay();
  const targets = useDayTargets(dates);
  return (
    entries &&
    targets?.map((target) => ({
      target,
      entries: newestFirst(
        entries.filter(({ date }) => date === target.date),
        zone,
      ),
    }))
  );
}

const LAYOUT_MS = 100;

/** Scrolls to the wanted day, once the list has laid it out, or else to the top. */
function useDayScroll(wanted: { date: IsoDate; scroll: boolean }, isReady: boolean) {
  const list = useRef<FlatList<Day>>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const scrollSoon = useCallback(({ index }: { index: number }) => {
    timer.current = setTimeout(() => list.current?.scrollToIndex({ index, viewOffset: 8 }), LAYOUT_MS);
  }, []);
  useEffect(() => {
    if (isReady && wanted.scroll) scrollSoon({ index: weekdayOf(wanted.date) });
    else list.current?.scrollToOffset({ offset: 0, animated: false });
    return () => clearTimeout(timer.current);
  }, [wanted, isReady, scrollSoon]);
  return { ref: list, onScrollToIndexFailed: scrollSoon };
}

export function WeekScreen({ route, navigation }: ScreenProps<'Week'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useDay();
  const [wanted, setWanted] = useState({ date: route.params?.date ?? today, scroll: !!route.params?.date });
  const [entryMenu, setEntryMenu] = useState<TimeEntry | null>(null);
  const [dayMenu, setDayMenu] = useState<Day | null>(null);
  const monday = mondayOf(wanted.date);
  const sunday = addDays(monday, 6);
  const days = useWeek(monday);
  const body = useBodyProps({ onRefresh: useSyncControls().syncNow, gap: 8 });
  const scroll = useDayScroll(wanted, days !== undefined);
  const showDay = (date: IsoDate): void => setWanted({ date, scroll: true });
  const isThisYear = yearOf(monday) === yearOf(today) && yearOf(sunday) === yearOf(today);

  return (
    <Screen
      title={t('time.week.title')}
      scroll={false}
      action={
        <IconButton
          icon="search"
          label={t('time.search.title')}
          testID="open-search"
          onPress={() => navigation.navigate('EntrySearch')}
        />
      }
      footer={
        <DatePager
          unit="week"
          date={wanted.date}
          label={`${format.date(monday, 'short')} – ${format.date(sunday, isThisYear ? 'short' : 'medium')}`}
          caption={t('time.week.number', { number: weekNumberOf(monday) })}
          isCurrent={monday === mondayOf(today)}
          onStep={(date) => setWanted({ date, scroll: false })}
          onJump={showDay}
        />
      }
    >
      <FlatList
        {...body}
        {...scroll}
        data={days}
        initialNumToRender={3}
        keyExtractor={({ target }) => String(weekdayOf(target.date))}
        ListHeaderComponent={days ? <WeekSummary days={days} onPick={showDay} /> : <Loading />}
        renderItem={({ item }) => <WeekDay day={item} onDayMenu={setDayMenu} onEntryMenu={setEntryMenu} />}
      />
      {entryMenu && <EntryMenu entry={entryMenu} onClose={() => setEntryMenu(null)} />}
      {dayMenu && <DayMenu day={dayMenu} onClose={() => setDayMenu(null)} />}
    </Screen>
  );
}
