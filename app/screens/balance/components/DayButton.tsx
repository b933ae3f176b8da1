import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayBalance } from '../../../../domain';
import { Touchable } from '../../../components';
import { dayOffText } from '../../../hooks/useDayTargets';
import { useFormat } from '../../../hooks/useFormat';
import { spokenDuration, spokenFigures } from './Difference';

interface DayButtonProps {
  day: DayBalance;
  /** Seconds clocked in, where the button shows them. */
  present?: number;
  className: string;
  testID: string;
  children: ReactNode;
}

/** Opens a day. After its bare figures, a screen reader says in a sentence what they are. */
export function DayButton({ day, present = 0, ...props }: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const spoken = [
    format.date(day.date, 'weekdayLong'),
    dayOffText(day.due),
    day.isLater ? t('balance.spoken.target', { target: spokenDuration(day.due.seconds) }) : spokenFigures(day),
    present > 0 && t('balance.month.present', { time: spokenDuration(present) }),
  ];
  return (
    <Touchable
      accessibilityHint={spoken.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('BalanceDay', { date: day.date })}
      {...props}
    />
  );
}
