import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayBalance } from '../../../../domain';
import { dayOffText } from '../../../hooks/useDayTargets';
import { useFormat } from '../../../hooks/useFormat';
import { spokenDuration, spokenFigures } from './Difference';
import { SpokenButton } from './SpokenButton';

interface DayButtonProps {
  day: DayBalance;
  /** Seconds clocked in, where the button shows them. */
  present?: number;
  className: string;
  testID: string;
  children: ReactNode;
}

export function DayButton({ day, present = 0, ...props }: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const spoken = [
    format.date(day.date, 'weekdayLong'),
    dayOffText(day.due),
    day.isLater ? t('balance.spoken.target', { target: spokenDuration(day.due.seconds) }) : spokenFigures(day),
    present > 0 && t('balance.month.present', { time: spokenDuration(present) }),
    day.isLater && day.booked !== null && t('balance.month.plannedAhead', { time: spokenDuration(day.booked) }),
  ];
  return (
    <SpokenButton
      sentence={spoken.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('BalanceDay', { date: day.date })}
      {...props}
    />
  );
}
