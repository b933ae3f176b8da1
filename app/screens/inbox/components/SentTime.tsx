import type { ReactElement } from 'react';
import { wallClockAt, yearOf, type Instant } from '../../../../domain';
import { Text } from '../../../components';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';

/** The time, after the day unless that is today. */
export function SentTime({ at }: { at: Instant }): ReactElement {
  const { today, zone } = useDay();
  const format = useFormat();
  const { date, time } = wallClockAt({ now: Date.parse(at), zone });
  const day = date === today ? '' : `${format.date(date, yearOf(date) === yearOf(today) ? 'short' : 'medium')}, `;
  return <Text variant="caption">{day + format.clock(time)}</Text>;
}
