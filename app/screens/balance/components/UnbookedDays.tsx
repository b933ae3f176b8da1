import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  findOverlap,
  formatDuration,
  sumFigures,
  toWholeMinute,
  unbookedDays,
  type DayBalance,
  type IsoDate,
} from '../../../../domain';
import { Button, Card, Icon, SectionHeading, Text, Touchable } from '../../../components';
import { useStandingRequests } from '../../../hooks/useAbsences';
import { dayOffText } from '../../../hooks/useDayTargets';
import { useFormat } from '../../../hooks/useFormat';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

function UnbookedDay({ day, isRequested }: { day: DayBalance; isRequested: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { date, target } = day;
  const note = isRequested ? t('balance.unbooked.pending') : dayOffText(day.due);
  return (
    <Touchable
      testID={`unbooked-${date}`}
      onPress={() => navigation.navigate('EntryEditor', { date, seconds: toWholeMinute(target) })}
      className="flex-row items-center gap-3 border-t border-border py-2.5"
    >
      <View className="flex-1">
        <Text weight="medium">{format.date(date, 'weekdayShort')}</Text>
        <Text variant="caption">
          {[t('balance.chart.later', { target: formatDuration(target) }), note].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className="flex-row items-center gap-1 rounded-full bg-blue-tint py-1.5 pl-2 pr-3">
        <Icon name="add" size={16} color="blue" />
        <Text variant="label" weight="semibold" color="blue">
          {t('balance.unbooked.book')}
        </Text>
      </View>
    </Touchable>
  );
}

/** The usual cause of undertime: days on which booking was forgotten. */
export function UnbookedDays({ days, today }: { days: readonly DayBalance[]; today: IsoDate }): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const pending = useStandingRequests()?.filter(({ status }) => status === 'pending') ?? [];
  const unbooked = unbookedDays(days, today);
  if (unbooked.length === 0) return null;
  const more = Math.min(MORE_SHOWN, unbooked.length - shown);
  const isRequested = (date: IsoDate): boolean => !!findOverlap({ id: '', startDate: date, endDate: date }, pending);
  return (
    <Card className="gap-1">
      <SectionHeading title={t('balance.unbooked.title')} />
      <Text variant="secondary" className="mb-2">
        {t('balance.unbooked.hint', { count: unbooked.length, time: formatDuration(sumFigures(unbooked).target) })}
      </Text>
      <View>
        {unbooked.slice(0, shown).map((day) => (
          <UnbookedDay key={day.date} day={day} isRequested={isRequested(day.date)} />
        ))}
      </View>
      {more > 0 && (
        <Button
          compact
          variant="tinted"
          tone="grey"
          label={t('balance.unbooked.more', { number: more })}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Card>
  );
}
