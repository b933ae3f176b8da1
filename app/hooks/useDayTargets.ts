import { useMemo } from 'react';
import { dayTarget, targetPlan, type DayTarget, type IsoDate, type TargetPlan } from '../../domain';
import { i18n } from '../locales';
import { useStandingRequests, useWorkCalendar } from './useAbsences';

export function useTargetPlan(): TargetPlan | undefined {
  const calendar = useWorkCalendar();
  const requests = useStandingRequests();
  return useMemo(() => calendar && requests && targetPlan(calendar, requests), [calendar, requests]);
}

/** The target of each of `dates`, in their order. Undefined while holidays and absences load. */
export function useDayTargets(dates: readonly IsoDate[]): DayTarget[] | undefined {
  const plan = useTargetPlan();
  return plan && dates.map((date) => dayTarget(date, plan));
}

/** The public holiday or absence that explains a day's target, or null on an ordinary day. */
export function dayOffText({ holiday, absence, absenceDays }: DayTarget): string | null {
  const named = (name: string, isHalf: boolean): string => (isHalf ? i18n.t('balance.halfDay', { name }) : name);
  const reasons = [
    holiday && named(holiday.name, holiday.halfDay),
    absence && named(i18n.t(`absences.types.${absence.type}`), absenceDays < 1),
  ];
  return reasons.filter(Boolean).join(' · ') || null;
}
