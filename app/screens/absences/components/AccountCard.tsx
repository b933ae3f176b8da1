import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { holidayYear, yearOf, type HolidayBook } from '../../../../domain';
import { Card, ProgressBar, SectionHeading, Text } from '../../../components';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { YearStepper } from '../../balance/components/YearStepper';

export function AccountCard({ book }: { book: HolidayBook }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useDay();
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const thisYear = yearOf(today);
  const years = [
    thisYear,
    thisYear + 1,
    ...book.accounts.map(({ year }) => year),
    ...book.requests.flatMap(({ startDate, endDate }) => [yearOf(startDate), yearOf(endDate)]),
  ];
  const account = holidayYear(chosenYear ?? thisYear, today, book);
  const figures = { ...account, total: account.entitlement + account.carriedOver };
  const tone = account.available < 0 ? 'red' : 'violet';
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <SectionHeading title={t('absences.account.title')} />
        <YearStepper
          year={account.year}
          first={Math.min(...years)}
          last={Math.max(...years)}
          onChange={setChosenYear}
        />
      </View>
      <Card className="gap-4">
        <View className="flex-row flex-wrap items-end justify-between gap-3">
          <View accessible className="shrink">
            <Text variant="clock" color={tone} testID="account-available">
              {format.number(account.available)}
            </Text>
            <Text variant="label">{t('absences.account.available', { count: account.available })}</Text>
          </View>
          <View className="shrink gap-0.5">
            {(['entitlement', 'carriedOver'] as const).map((name) => (
              <View key={name} accessible className="flex-row justify-between gap-3">
                <Text variant="secondary" className="shrink">
                  {t(`absences.account.${name}`)}
                </Text>
                <Text variant="label" weight="semibold" color="text" tabular testID={`account-${name}`}>
                  {format.number(account[name])}
                </Text>
              </View>
            ))}
          </View>
        </View>
        <ProgressBar tone={tone} share={1 - account.available / figures.total} label={t('absences.account.used')} />
        <View className="flex-row flex-wrap justify-between gap-2">
          {(['total', 'taken', 'planned', 'pending'] as const).map((name) => (
            <View key={name} accessible>
              <Text variant="caption">{t(`absences.account.${name}`)}</Text>
              <Text variant="heading" tabular testID={`account-${name}`}>
                {format.number(figures[name])}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
}
