import { entriesFor, seedRecords } from '../../backend/testing/bulk';
import { perform } from '../services/actions';
import { act, offline, reconnect, shown, startRig, stateOf } from '../services/testing/rig';
import { addEntry, startWork } from '../services/timeActions';

async function withHistory(perUser: number) {
  const rig = await startRig();
  const history = entriesFor([rig.user.id], rig.work, { perUser, lastDay: '2027-02-26' });
  await seedRecords(rig.server.backend, rig.workspace.id, 'time-entries', history);
  const mine = await rig.phone();
  return { ...rig, mine };
}

it('stores stopping one timer and starting the next in one write', async () => {
  const { at, mine, work } = await withHistory(0);
  await act(mine, startWork(work));
  mine.network = offline;
  mine.beforeWrite = vi.fn();
  at('09:00');
  await act(mine, startWork(work));
  expect(mine.beforeWrite).toHaveBeenCalledTimes(1);
  expect(stateOf(mine).unsynced).toHaveLength(2);
});

it('reports a failed write and shows no change', async () => {
  const { mine, work } = await withHistory(0);
  mine.beforeWrite = () => {
    throw new Error('Disk full');
  };
  await expect(perform(mine.session, startWork(work))).rejects.toMatchObject({ code: 'storage_failed' });
  expect(await shown(mine, 'time-entries')).toEqual([]);
});

it('writes as many bytes for a save with 2,500 entries as with 10', async () => {
  const written = [];
  for (const count of [10, 2_500]) {
    const { mine, work } = await withHistory(count);
    let bytes = 0;
    mine.beforeWrite = (_, value = '') => (bytes += value.length);
    await act(mine, addEntry(work, { date: '2027-02-26', timing: { seconds: 60 } }));
    written.push(bytes);
  }
  expect(written[0]).toBeGreaterThan(0);
  expect(written[1]).toBe(written[0]);
});

it('opens and totals a long history, reading only its latest month', async () => {
  const { mine } = await withHistory(2_500);
  mine.onRead = vi.fn();
  await mine.restart();
  const tallies = Object.values(mine.session.store.view('time-entries').tallies());
  expect(tallies.reduce((sum, seconds) => sum + seconds)).toBe(2_500 * 5_400);
  const months = mine.onRead.mock.calls.flatMap(([key]) => key.split('time-entries/shelf/').slice(1));
  expect(months).toEqual(['2027-02']);
});

it('withholds only an unreadable month, and pulls it again', async () => {
  const { mine } = await withHistory(300);
  mine.disk.cache.set(
    [...mine.disk.cache.keys()].find((key) => key.endsWith('shelf/2027-01')),
    '[{"id',
  );
  mine.network = offline;
  await mine.restart();
  await shown(mine, 'time-entries');
  const view = mine.session.store.view('time-entries');
  expect([view.isWhole(['2027-01']), view.isWhole(['2027-02']), view.tallies()]).toEqual([false, true, undefined]);

  await reconnect(mine);
  await mine.restart();
  expect(await shown(mine, 'time-entries')).toHaveLength(300);
  expect(mine.session.store.view('time-entries').isWhole('every')).toBe(true);
});
