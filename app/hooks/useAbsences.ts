import { useMemo } from 'react';
import { useStore } from 'zustand';
import { workCalendar, type AbsenceRequest, type HolidayBook, type WorkCalendar } from '../../domain';
import { standing } from '../services/absenceActions';
import { useRecords } from './useRecords';
import { useSession, useUser } from './useSession';

export { submitRequest, withdrawRequest, type AbsenceInput } from '../services/absenceActions';

/** The requests that count in the account and the target. */
export function useStandingRequests(): AbsenceRequest[] | undefined {
  const requests = useRecords('absences');
  const view = useStore(useSession().store.state, (state) => state.views.absences);
  return useMemo(() => requests && standing(requests, view), [requests, view]);
}

export function useWorkCalendar(): WorkCalendar | undefined {
  const { weeklyTargetHours, contracts } = useUser();
  const holidays = useRecords('public-holidays');
  return useMemo(
    () => holidays && workCalendar({ weeklyTargetHours, contracts }, holidays),
    [weeklyTargetHours, contracts, holidays],
  );
}

export function useHolidayBook(): HolidayBook | undefined {
  const user = useUser();
  const accounts = useRecords('holiday-account');
  const requests = useStandingRequests();
  const calendar = useWorkCalendar();
  return useMemo(
    () => accounts && requests && calendar && { user, accounts, requests, calendar },
    [user, accounts, requests, calendar],
  );
}
