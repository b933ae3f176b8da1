import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatDuration, monthPeriod, type MonthBalance, type YearBalance } from '../../../../domain';
import { Card, Icon, SectionHeading, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePalette } from '../../../theme/usePalette';
import { Difference, spokenDuration, spokenFigures, standingOf } from './Difference';
import { Legend } from './Legend';
import { RoundingNote } from './RoundingNote';
import { SpokenButton } from './SpokenButton';

const BAR = { height: 8, gap: 2, radius: 3 };
const COLUMN = { month: 36, difference: 72, largestScale: 1.6 };

/** Target above, actual below, on the scale that all twelve months share. */
function Bars({ month, longest }: { month: MonthBalance; longest: number }): ReactElement {
  const { border, tones } = usePalette();
  const bar = (seconds: number, y: number, fill: string): ReactElement => (
    <Rect y={y} width={`${(100 * seconds) / longest}%`} height={BAR.height} rx={BAR.radius} fill={fill} />
  );
  const isLater = month.phase === 'later';
  return (
    <Svg width="100%" height={isLater ? BAR.height : 2 * BAR.height + BAR.gap}>
      {month.phase !== 'past' && bar(month.wholeTarget, 0, border)}
      {!isLater && bar(month.target, 0, tones.grey.accent)}
      {!isLater && bar(month.actual, BAR.height + BAR.gap, tones.violet.accent)}
    </Svg>
  );
}

function MonthRow({ month, longest }: { month: MonthBalance; longest: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  // The columns grow with large type, which would else be shrunk back to fit them.
  const scale = Math.min(useWindowDimensions().fontScale, COLUMN.largestScale);
  const { phase, difference } = month;
  const isLater = phase === 'later';
  const hours = {
    actual: formatDuration(month.actual),
    target: formatDuration(isLater ? month.wholeTarget : month.target),
  };
  const spoken = isLater
    ? t('balance.spoken.target', { target: spokenDuration(month.wholeTarget) })
    : spokenFigures(month);
  return (
    <SpokenButton
      testID={`balance-month-${month.month}`}
      sentence={`${format.date(month.month, 'month')}: ${spoken}`}
      onPress={() => navigation.navigate('BalanceMonth', { date: monthPeriod(month.month).first })}
      className="flex-row items-center gap-2 py-1.5"
    >
      <Text
        variant="label"
        weight={phase === 'current' ? 'bold' : 'medium'}
        color={phase === 'current' ? 'violet' : 'body'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ width: COLUMN.month * scale }}
      >
        {format.date(month.month, 'monthShort')}
      </Text>
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 py-0.5">
            <Bars month={month} longest={longest} />
          </View>
          <View className="items-end" style={{ width: COLUMN.difference * scale }}>
            {!isLater && <Difference seconds={difference} numberOfLines={1} adjustsFontSizeToFit />}
          </View>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" className="shrink">
            {t(`balance.chart.${phase}`, hours)}
          </Text>
          {!isLater && (
            <Text variant="caption" className="grow text-right">
              {standingOf(difference).word}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={14} />
    </SpokenButton>
  );
}

/** A row a month, not a column: twelve columns on a phone leave no room for a label or a thumb. */
export function MonthChart({ balance }: { balance: YearBalance }): ReactElement {
  const { t } = useTranslation();
  const { border, tones } = usePalette();
  const { months } = balance;
  const longest = Math.max(1, ...months.flatMap(({ wholeTarget, actual }) => [wholeTarget, actual]));
  const keys = [
    { label: t('balance.target'), color: tones.grey.accent },
    { label: t('balance.actual'), color: tones.violet.accent },
    ...(months.some(({ phase }) => phase !== 'past') ? [{ label: t('balance.chart.toCome'), color: border }] : []),
  ];
  return (
    <Card className="gap-2">
      <SectionHeading title={t('balance.chart.title')} />
      <Legend keys={keys} />
      <View>
        {months.map((month) => (
          <MonthRow key={month.month} month={month} longest={longest} />
        ))}
      </View>
      <RoundingNote total={balance} parts={months} />
    </Card>
  );
}
