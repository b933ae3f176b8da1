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
} from '../../domain';
import type { ResourceView } from '../store/resourceView';
import type { Action } from './actions';

export type AbsenceInput = AbsenceSpan & Pick<AbsenceDraft, 'type' | 'comment'>;

/** Requests as they stand at the office: a refused one was never made, and a refused withdrawal leaves it pending. */
export function standing(requests: readonly AbsenceRequest[], view: ResourceView<'absences'>): AbsenceRequest[] {
  return requests.flatMap((request) => {
    const sync = view.syncOf(request.id);
    if (typeof sync === 'string' || isLockedOut(sync)) return [request];
    return request.status === 'withdrawn' ? [{ ...request, status: 'pending' as const }] : [];
  });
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
