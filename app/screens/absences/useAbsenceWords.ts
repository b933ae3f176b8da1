import { useTranslation } from 'react-i18next';
import { yearOf, type AbsenceSpan } from '../../../domain';
import { useFormat } from '../../hooks/useFormat';

interface AbsenceWords {
  days: (count: number) => string;
  /** The dates, with any half day. */
  span: (request: AbsenceSpan) => string;
}

const unbroken = (text: string): string => text.replaceAll(' ', '\u00A0');

export function useAbsenceWords(): AbsenceWords {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    days: (count) => t('absences.days', { count, days: format.number(count) }),
    span({ startDate, endDate, halfDayStart, halfDayEnd }) {
      const half = (name: string, isHalf: boolean): string => (isHalf ? t('balance.halfDay', { name }) : name);
      if (startDate === endDate) return half(format.date(startDate, 'weekdayMedium'), halfDayStart || halfDayEnd);
      const first = format.date(startDate, yearOf(startDate) === yearOf(endDate) ? 'short' : 'medium');
      const last = format.date(endDate);
      return [half(first, halfDayStart), half(last, halfDayEnd)].map(unbroken).join(' – ');
    },
  };
}
