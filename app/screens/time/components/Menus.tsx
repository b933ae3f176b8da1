import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRunning, type TimeEntry } from '../../../../domain';
import { Row, Sheet } from '../../../components';
import { useEntryActions, useEntryShare } from '../../../hooks/time/useEntryActions';
import { useTimerControls } from '../../../hooks/time/useRunControls';
import { useWorkNames } from '../../../hooks/time/useWork';
import { useFormat } from '../../../hooks/useFormat';
import type { IconName } from '../../../theme/icons';
import type { Tone } from '../../../theme/tokens';
import type { Day } from './WeekDay';

interface Item {
  title: string;
  icon: IconName;
  tone: Tone;
  testID: string;
  act: () => unknown;
}

function Menu({
  title,
  items,
  onClose,
}: {
  title: string;
  items: (Item | false)[];
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet visible title={title} onClose={onClose}>
      <View className="-mx-4 -mt-2">
        {items
          .filter((item) => item !== false)
          .map(({ act, ...row }) => (
            <Row key={row.testID} {...row} trailing={<></>} onPress={() => (onClose(), act())} />
          ))}
      </View>
    </Sheet>
  );
}

/** What a swipe does and more, for those who cannot or do not swipe. */
export function EntryMenu({ entry, onClose }: { entry: TimeEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { copy, remove } = useEntryActions();
  const share = useEntryShare();
  const timer = useTimerControls();
  const navigation = useNavigation();
  const resume = (): Promise<void> =>
    timer.resume(entry).then(() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }));
  const items: (Item | false)[] = [
    isRunning(entry)
      ? { title: t('time.timer.stop'), icon: 'stop', tone: 'red', testID: 'menu-stop', act: timer.stop }
      : { title: t('time.timer.continue'), icon: 'play', tone: 'green', testID: 'menu-continue', act: resume },
    { title: t('time.entry.copy'), icon: 'copy-outline', tone: 'blue', testID: 'menu-copy', act: () => copy(entry) },
    {
      title: t('time.entry.share'),
      icon: 'share-outline',
      tone: 'blue',
      testID: 'menu-share',
      act: () => share(entry),
    },
    { title: t('common.delete'), icon: 'trash-outline', tone: 'red', testID: 'menu-delete', act: () => remove(entry) },
  ];
  return <Menu title={useWorkNames(entry).project} items={items} onClose={onClose} />;
}

export function DayMenu({ day, onClose }: { day: Day; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyWholeDay } = useEntryActions();
  const { date } = day.target;
  const items: (Item | false)[] = [
    day.entries.length > 0 && {
      title: t('time.week.copyDay'),
      icon: 'copy-outline',
      tone: 'blue',
      testID: 'menu-copy-day',
      act: () => copyWholeDay(date),
    },
    {
      title: t('time.working.title'),
      icon: 'business-outline',
      tone: 'green',
      testID: 'menu-working-time',
      act: () => navigation.navigate('WorkingTime', { date }),
    },
  ];
  return <Menu title={useFormat().date(date, 'weekdayLong')} items={items} onClose={onClose} />;
}
