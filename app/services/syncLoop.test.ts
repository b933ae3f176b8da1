import { withoutStamps, writesOf } from '../../domain';
import { submitRequest, withdrawRequest } from './absenceActions';
import { perform } from './actions';
import { discardChange } from './syncProblems';
import { act, offline, reconnect, shown, startRig, stateOf } from './testing/rig';
import { overHttp } from './testing/testPhone';
import { addEntry, changeEntry, deleteEntry, startWork, stopWork } from './timeActions';

const hours = (count) => ({ timing: { seconds: count * 3_600 } });
const LEAVE = {
  type: 'holiday',
  startDate: '2027-06-07',
  endDate: '2027-06-08',
  halfDayStart: false,
  halfDayEnd: false,
  comment: '',
} as const;
const answering = (status, data) => async (config) => ({ status, data, headers: {}, config, statusText: '' });
const serverError = answering(500, { code: 'server_error', message: 'Down' });
const liveOnServer = async (user) => (await user.api.list('time-entries')).filter(({ deleted }) => !deleted);

it('stores a write once when its reply is lost, and raises no overlap against itself', async () => {
  const { phone, user } = await startRig();
  const mine = await phone();
  mine.network = (request) => overHttp(request).then(offline);
  await act(mine, submitRequest(LEAVE));
  expect(stateOf(mine).unsynced).toHaveLength(1);
  await reconnect(mine);
  expect(stateOf(mine).unsynced).toEqual([]);
  expect(await user.api.list('absences')).toMatchObject([{ status: 'pending', days: 2 }]);
});

describe('a refused write', () => {
  async function refuseSecondOfThree() {
    const rig = await startRig();
    const [mine, other] = [await rig.phone(), await rig.phone()];
    mine.network = offline;
    await act(other, addEntry(rig.work, { date: '2027-02-02', ...hours(20) }));
    const entries = [];
    for (const day of [1, 2, 3])
      entries.push(await act(mine, addEntry(rig.work, { date: `2027-02-0${day}`, ...hours(5) })));
    await reconnect(mine);
    return { ...rig, mine, refused: entries[1] };
  }

  it('shows its message, holds up no other and is not sent again', async () => {
    const { mine, user, refused } = await refuseSecondOfThree();
    expect(await liveOnServer(user)).toHaveLength(3);
    mine.network = vi.fn(overHttp);
    await mine.restart();
    await mine.session.flush();
    expect(mine.session.store.view('time-entries').syncOf(refused.id)).toMatchObject({
      message: expect.stringContaining('24 hours'),
    });
    expect(mine.network).not.toHaveBeenCalledWith(expect.objectContaining({ method: 'post' }));
  });

  it('can be corrected', async () => {
    const { mine, user, refused } = await refuseSecondOfThree();
    await act(mine, changeEntry(refused, hours(4)));
    expect(stateOf(mine)).toMatchObject({ unsynced: [], conflicts: [] });
    expect(await liveOnServer(user)).toHaveLength(4);
  });

  it('can be discarded', async () => {
    const { mine } = await refuseSecondOfThree();
    await discardChange(mine.session, stateOf(mine).unsynced[0]);
    expect(await shown(mine, 'time-entries')).toHaveLength(3);
  });
});

it.each([
  ['a 500', serverError],
  ['a 429', answering(429, { code: 'too_many_attempts', message: 'Later' })],
  ['a 408', answering(408, { code: 'timeout', message: 'Later' })],
  ["a portal's 200", answering(200, '<html>Welcome</html>')],
  ["a portal's 403", answering(403, '<html>Pay first</html>')],
  ["a portal's 401", answering(401, '<html>Sign in</html>')],
  ['no answer', offline],
])('stays pending and backs off after %s', async (_, network) => {
  const { phone, user, work } = await startRig();
  const mine = await phone();
  mine.network = network;
  const entry = await act(mine, addEntry(work, hours(1)));
  const delays = [];
  for (let round = 0; round < 8; round += 1) {
    delays.push(mine.timers.at(-1).ms);
    await mine.session.sync.run();
  }
  expect(delays[1]).toBe(2 * delays[0]);
  expect(delays.at(-1)).toBe(60_000);
  expect(mine.session.store.view('time-entries').syncOf(entry.id)).toBe('pending');

  mine.network = overHttp;
  mine.timers.at(-1).task();
  await expect.poll(() => liveOnServer(user), { timeout: 20_000 }).toHaveLength(1);
});

it('lets others pass a record that always fails, without a false refusal', async () => {
  const { phone, user, work } = await startRig();
  const mine = await phone();
  const long = await act(mine, addEntry(work, hours(20)));
  mine.network = (request) => (request.url.endsWith(long.id) ? serverError(request) : overHttp(request));
  await act(mine, deleteEntry(long));
  await act(mine, addEntry(work, { date: '2027-02-01', ...hours(1) }));
  await act(mine, addEntry(work, hours(8)));
  expect(await liveOnServer(user)).toHaveLength(2);
  expect(stateOf(mine).unsynced.map(({ refusal }) => refusal)).toEqual([undefined, undefined]);

  await reconnect(mine);
  expect((await liveOnServer(user)).map(({ seconds }) => seconds / 3_600).sort()).toEqual([1, 8]);
});

it('counts an entry that the web moved to the next month once', async () => {
  const { phone, user, work } = await startRig();
  await act(await phone(), addEntry(work, { date: '2027-01-31', ...hours(2) }));
  const mine = await phone();
  await mine.restart();
  const [entry] = await user.api.list('time-entries');
  await user.api.must('put', `/time-entries/${entry.id}`, { ...withoutStamps(entry), date: '2027-02-01' });
  await mine.session.flush();
  await mine.restart();

  expect(await shown(mine, 'time-entries', ['2027-01'])).toEqual([]);
  expect(await shown(mine, 'time-entries', ['2027-02'])).toHaveLength(1);
  expect(mine.session.store.view('time-entries').tallies()).toEqual({ '2027-01': 0, '2027-02': 7_200 });
});

it('syncs the stop of a timer whose project was archived meanwhile', async () => {
  const { at, phone, project, user, work, workspace } = await startRig();
  const mine = await phone();
  mine.network = offline;
  await act(mine, startWork(work));
  await workspace.office.api.must('put', `/office/projects/${project.id}`, {
    ...withoutStamps(project),
    active: false,
  });
  at('10:00');
  await act(mine, stopWork);
  await reconnect(mine);
  expect(await liveOnServer(user)).toMatchObject([{ seconds: 7_200, startedAt: null }]);
});

it('shows a request as approved, and says why, when its withdrawal comes too late', async () => {
  const { at, phone, workspace } = await startRig();
  const mine = await phone();
  const { id } = await act(mine, submitRequest(LEAVE));
  mine.network = offline;
  at('10:00');
  await act(mine, withdrawRequest(id));
  at('11:00');
  await workspace.office.api.must('post', `/office/absences/${id}/approve`);
  await reconnect(mine);
  expect(await shown(mine, 'absences')).toMatchObject([{ status: 'approved' }]);
  expect(stateOf(mine).unsynced).toMatchObject([{ refusal: { code: 'absence_locked' } }]);
});

it('needs one request and no write for an idle sync', async () => {
  const mine = await (await startRig()).phone();
  mine.network = vi.fn(overHttp);
  mine.beforeWrite = vi.fn();
  await mine.session.flush();
  expect(mine.network).toHaveBeenCalledTimes(1);
  expect(mine.beforeWrite).not.toHaveBeenCalled();
});

it('refuses on the spot what the server could never take', async () => {
  const { phone, user } = await startRig();
  const todo = {
    id: 'long',
    userId: user.id,
    title: 'x'.repeat(201),
    note: '',
    dueDate: null,
    done: false,
    completedAt: null,
    deleted: false,
  };
  await expect(perform((await phone()).session, () => writesOf('todos', [todo]))).rejects.toMatchObject({
    code: 'too_long',
    field: 'title',
  });
});
