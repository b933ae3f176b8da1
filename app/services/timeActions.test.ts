import { perform } from './actions';
import { act, shown, startRig } from './testing/rig';
import {
  addEntry,
  changeEntry,
  clockInFrom,
  clockOutNow,
  deleteEntry,
  savePresence,
  settleEntry,
  startProject,
  startWork,
  stopWork,
  toggleClock,
} from './timeActions';
import { bookUnbooked } from './timeBooking';
import { undoTimeAction } from './timeUndo';

const HOUR = 3_600;
const refusedAs = (code) => expect.objectContaining({ code });
const lasting = (hours, date) => ({ timing: { seconds: hours * HOUR }, ...(date && { date }) });

test('a project alone starts its last used task, however long ago, or else the first by name', async () => {
  const { phone: open, workspace, project, work } = await startRig();
  const first = await workspace.office.api.must('post', '/office/tasks', { projectId: project.id, name: 'Admin' });
  const phone = await open();
  const started = await act(phone, startProject(project.id));
  expect(started).toMatchObject({ taskId: first.id, billable: false });
  await act(phone, deleteEntry(started));
  await act(phone, addEntry(work, lasting(1, '2025-06-02')));
  expect(await act(phone, startProject(project.id))).toMatchObject({ taskId: work.taskId, billable: true });
  await expect(act(phone, startProject('gone'))).rejects.toEqual(refusedAs('unknown_project'));
  await expect(act(phone, startProject(project.id, 'gone'))).rejects.toEqual(refusedAs('unknown_task'));
});

test('the clock toggles with its source, and says when it is already in or not in', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  await expect(act(phone, clockOutNow)).rejects.toEqual(refusedAs('not_clocked_in'));
  expect(await act(phone, toggleClock('shortcut'))).toMatchObject({ source: 'shortcut', from: '08:00', to: null });
  await expect(act(phone, clockInFrom('app'))).rejects.toEqual(refusedAs('already_clocked_in'));
  rig.at('12:00');
  expect(await act(phone, toggleClock('app'))).toMatchObject({ source: 'shortcut', to: '12:00' });
});

test('a run over the end of a month is booked in full, and the server takes every part', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  rig.at('16:00', '2027-04-30');
  await act(phone, addEntry(rig.work, lasting(2, '2027-05-01')));
  const running = await act(phone, startWork(rig.work));
  rig.at('09:00', '2027-05-03');
  await act(phone, stopWork);
  await act(phone, settleEntry(running, phone.now()));
  const stored = await rig.user.api.list('time-entries');
  expect(stored.reduce((sum, { seconds }) => sum + seconds, 0)).toBe(67 * HOUR);
  expect(stored.filter(({ needsReview }) => needsReview)).toEqual([]);
});

test('an edit of an entry that was deleted meanwhile is refused, and does not bring it back', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  const entry = await act(phone, addEntry(rig.work, lasting(1)));
  await act(phone, deleteEntry(entry));
  await expect(act(phone, changeEntry(entry, { description: 'Late' }))).rejects.toEqual(refusedAs('changed_meanwhile'));
});

describe('undo', () => {
  async function performed(phone, action) {
    const result = await perform(phone.session, action);
    await phone.session.flush();
    return undoTimeAction(result);
  }

  test('of a switch runs the first timer on, also on the server', async () => {
    const rig = await startRig();
    const phone = await rig.phone();
    const { id, startedAt } = await act(phone, startWork(rig.work));
    rig.at('09:00');
    await act(phone, await performed(phone, startWork(rig.work)));
    expect((await rig.user.api.list('time-entries')).filter(({ deleted }) => !deleted)).toMatchObject([
      { id, startedAt, seconds: 0 },
    ]);
  });

  test('never leaves two timers or two open presences', async () => {
    const rig = await startRig();
    const phone = await rig.phone();
    const starts = [startWork(rig.work), clockInFrom('app')];
    for (const start of starts) await act(phone, start);
    rig.at('09:00');
    const undos = [await performed(phone, stopWork), await performed(phone, clockOutNow)];
    for (const start of starts) await act(phone, start);
    for (const undo of undos) await expect(act(phone, undo)).rejects.toEqual(refusedAs('changed_meanwhile'));
  });

  test('neither drops a later edit nor overfills a day', async () => {
    const rig = await startRig();
    const phone = await rig.phone();
    const undoAdd = await performed(phone, addEntry(rig.work, lasting(1)));
    const [entry] = await shown(phone, 'time-entries');
    await act(phone, changeEntry(entry, lasting(20)));
    await expect(act(phone, undoAdd)).rejects.toEqual(refusedAs('changed_meanwhile'));

    const undoDelete = await performed(phone, deleteEntry(entry));
    await act(phone, addEntry(rig.work, lasting(5)));
    await expect(act(phone, undoDelete)).rejects.toEqual(refusedAs('day_too_long'));
  });
});

test('booking the missing time leaves out what was booked since it was seen', async () => {
  const { phone: open, work } = await startRig();
  const phone = await open();
  const { date } = await act(phone, savePresence(null, { from: '03:00', to: '07:00' }));
  await act(phone, addEntry(work, lasting(1)));
  expect(await act(phone, bookUnbooked(work, date, 4 * HOUR))).toMatchObject({ date, seconds: 3 * HOUR });
  await expect(act(phone, bookUnbooked(work, date, 4 * HOUR))).rejects.toEqual(refusedAs('changed_meanwhile'));
});
