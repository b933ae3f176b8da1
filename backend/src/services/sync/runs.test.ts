import { at, setScene, times } from '../../../testing/scene';
import { newId } from '../../../testing/testServer';

const scene = setScene();
const byId = async (resource) =>
  Object.fromEntries((await scene.api.list(resource)).map((record) => [record.id, record]));

describe('timers', () => {
  const write = (entry) => scene.api.must('post', '/time-entries', entry);
  const timer = (time) => scene.entry({ seconds: 0, startedAt: at(time), updatedAt: at(time) });
  const stopped = (entry, hours, time) => ({ ...entry, startedAt: null, seconds: hours * 3_600, updatedAt: at(time) });

  test('stopped on the web at 11:00 and offline at 17:00: 8:00 wins, and 2:00 is offered', async () => {
    const running = timer('09:00');
    const { version } = await write(running);
    await write(stopped(running, 2, '11:00'));
    const reply = await write({ ...stopped(running, 8, '17:00'), baseVersion: version });
    expect(reply).toMatchObject({ seconds: 28_800, conflict: { outcome: 'replaced', other: { seconds: 7_200 } } });
  });

  test.each(['in order', 'the later first'])('A at 09:00 and B at 09:30, %s: only B runs', async (order) => {
    const [a, b] = [{ ...timer('09:00'), changeId: 'a' }, timer('09:30')];
    for (const entry of order === 'in order' ? [a, b] : [b, a]) await write(entry);
    const stored = await byId('time-entries');
    expect(stored[b.id].startedAt).toBe(at('09:30'));
    expect(stored[a.id]).toMatchObject({
      seconds: 1_800,
      startedAt: null,
      needsReview: true,
      updatedAt: at('09:00'),
      version: 'a~',
    });

    const realStop = await write({ ...stopped(a, 0.25, '09:15'), changeId: 'stop', baseVersion: 'a' });
    expect(realStop).toMatchObject({ seconds: 900, needsReview: false });
    expect(realStop).not.toHaveProperty('conflict');
  });

  test('of many started at once, the latest runs', async () => {
    await Promise.all(times(15, (index) => write(timer(`09:${10 + ((index * 4) % 15)}`))));
    const stored = await scene.api.list('time-entries');
    expect(stored).toHaveLength(15);
    expect(stored.filter(({ startedAt }) => startedAt)).toMatchObject([{ startedAt: at('09:24') }]);
  });

  test('a stale edit does not restart a stopped timer', async () => {
    const running = timer('09:00');
    await write(running);
    await write(stopped(running, 3, '12:00'));
    const edited = await write({ ...running, description: 'Edited', updatedAt: at('12:05') });
    expect(edited).toMatchObject({ description: 'Edited', startedAt: null, seconds: 10_800 });
  });

  test('a stop that arrives after such an edit is merged, and keeps the stored stamp', async () => {
    const running = timer('09:00');
    const { version } = await write(running);
    await write({ ...running, description: 'Edited', updatedAt: at('12:05') });
    const merged = await write({ ...stopped(running, 3, '12:00'), baseVersion: version });
    expect(merged).toMatchObject({ description: 'Edited', startedAt: null, seconds: 10_800, updatedAt: at('12:05') });
    expect(merged.conflict).toEqual({ outcome: 'lost' });
  });

  test('a stop is never refused: not on an archived project, not past 24 hours', async () => {
    const running = timer('09:00');
    await write(running);
    await write(scene.entry({ seconds: 20 * 3_600 }));
    await scene.office.must('put', `/office/projects/${scene.work.projectId}`, { active: false });
    expect(await write(stopped(running, 8, '17:00'))).toMatchObject({ seconds: 4 * 3_600, needsReview: true });
  });
});

describe('presence', () => {
  const write = (presence) => scene.api.must('post', '/presence', presence);
  const clockIn = (from, date = '2027-03-05') => ({
    id: newId(),
    date,
    from,
    timeZone: 'UTC',
    updatedAt: at(from, date),
  });

  test('of many clock-ins at once, the latest stays open', async () => {
    await Promise.all(times(15, (index) => write(clockIn(`09:${10 + ((index * 4) % 15)}`))));
    expect((await scene.api.list('presence')).filter(({ to }) => to === null)).toMatchObject([{ from: '09:24' }]);
  });

  test('the earlier is split at midnight, and its new part takes its stamp', async () => {
    const night = clockIn('22:00', '2027-03-04');
    await write(night);
    await write(clockIn('02:00'));
    const stored = await byId('presence');
    const guess = { needsReview: true, updatedAt: night.updatedAt };
    expect(stored[night.id]).toMatchObject({ to: '24:00', ...guess });
    expect(stored[`${night.id}-2027-03-05`]).toMatchObject({ from: '00:00', to: '02:00', ...guess });
  });

  test.each(['the user', 'a colleague'])(
    'a split never replaces a record that %s holds under its id',
    async (holder) => {
      const { api } = holder === 'the user' ? scene.user : await scene.workspace.addUser();
      const night = clockIn('22:00', '2027-03-04');
      const part = await api.must('post', '/presence', {
        ...clockIn('00:00'),
        id: `${night.id}-2027-03-05`,
        to: '01:00',
      });
      await write(night);
      await write(clockIn('02:00'));
      expect(await api.list('presence')).toContainEqual(part);
    },
  );

  test('a clock-out is never refused, keeps the zone, and is not undone by a stale write', async () => {
    const shift = { ...clockIn('22:00', '2027-03-04'), timeZone: 'Europe/Berlin' };
    await write(shift);
    const ended = await write({ id: shift.id, date: shift.date, from: '22:00', to: '02:00', updatedAt: at('02:00') });
    expect(ended).toMatchObject({ to: '24:00', needsReview: true, timeZone: 'Europe/Berlin' });
    expect((await write({ ...shift, updatedAt: at('03:00') })).to).toBe('24:00');
  });
});
