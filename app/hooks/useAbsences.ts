import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  absenceDays,
  checkAbsence,
  isLockedOut,
  RuleError,
  toInstant,
  withdrawAbsence,
  workCalendar,
  writesOf,
  type AbsenceDraft,
  type AbsenceRequest,
  type AbsenceSpan,
  type HolidayBook,
  type WorkCalendar,
} from '../../domain';
import type { ResourceView } from '../store/resourceView';
import type { Action } from './useAction';
import { useRecords } from './useRecords';
import { useSession, useUser } from './useSession';

export type AbsenceInput = AbsenceSpan & Pick<AbsenceDraft, 'type' | 'comment'>;

/** Requests as they stand at the office: a refused one was never made, and a refused withdrawal leaves it pending. */
function standing(requests: readonly AbsenceRequest[], view: ResourceView<'absences'>): AbsenceRequest[] {
  return requests.flatMap((request) => {
    const sync = view.syncOf(request.id);
    if (typeof sync === 'string' || isLockedOut(sync)) return [request];
    return request.status === 'withdrawn' ? [{ ...request, status: 'pending' as const }] : [];
  });
}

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

/** With `id`, it corrects a request that the server refused. */
export const submitRequest =
  (input: AbsenceInput, id?: string): Action =>
  async ({ user, moment, newId, read, view }) => {
    const [requests, holidays] = await Promise.all([read('absences'), read('public-holidays')]);
    const calendar = workCalendar(user, holidays);
    const request = { ...input, id: id ?? newId(), userId: user.id, status: 'pending' as const, deleted: false };
    checkAbsence(request, standing(requests, view('absences')), calendar);
    return writesOf('absences', [
      { ...request, days: absenceDays(request, calendar), createdAt: toInstant(moment.now) },
    ]);
  };

export const withdrawRequest =
  (id: string): Action =>
  async ({ read }) => {
    const request = (await read('absences')).find((each) => each.id === id);
    if (!request) throw new RuleError('not_found');
    return writesOf('absences', [withdrawAbsence(request)]);
  };
