import { withoutStamps } from '../../domain';
import { dismissConflict, takeOtherVersion } from './syncProblems';
import { act, offline, reconnect, shown, startRig, stateOf } from './testing/rig';
import { addEntry, changeEntry, clockInFrom, clockOutNow, continueWork, startWork, stopWork } from './timeActions';

const HOUR = 3_600;

it('lets the later stop win, and offers the other in one tap', async () => {
  const { at, phone, user, work } = await startRig();
  const mine = await phone();
  at('09:00');
  await act(mine, startWork(work));
  mine.network = offline;
  at('11:00');
  const [running] = await user.api.list('time-entries');
  await user.api.must('put', `/time-entries/${running.id}`, {
    ...withoutStamps(running),
    startedAt: null,
    seconds: 2 * HOUR,
  });
  at('17:00');
  await act(mine, stopWork);
  await reconnect(mine);

  expect(await user.api.list('time-entries')).toMatchObject([{ seconds: 8 * HOUR }]);
  await mine.restart();
  expect(stateOf(mine).conflicts).toMatchObject([{ outcome: 'replaced', other: { seconds: 2 * HOUR } }]);
  await takeOtherVersion(mine.session, stateOf(mine).conflicts[0]);
  await mine.session.flush();
  expect(await user.api.list('time-entries')).toMatchObject([{ seconds: 2 * HOUR, startedAt: null }]);
  expect(stateOf(mine).conflicts).toEqual([]);
});

it('keeps an edit that lost on show until it is dismissed', async () => {
  const { at, phone, work } = await startRig();
  const [first, second] = [await phone(), await phone()];
  const entry = await act(first, addEntry(work, { timing: { seconds: HOUR } }));
  await second.session.flush();
  second.network = offline;
  at('10:00');
  await act(second, changeEntry(entry, { description: 'earlier' }));
  at('11:00');
  await act(first, changeEntry(entry, { description: 'later' }));
  await reconnect(second);

  expect(await shown(second, 'time-entries')).toMatchObject([{ description: 'later' }]);
  expect(stateOf(second).conflicts).toMatchObject([{ outcome: 'lost', other: { description: 'earlier' } }]);
  await dismissConflict(second.session, stateOf(second).conflicts[0]);
  await second.restart();
  expect(stateOf(second).conflicts).toEqual([]);
});

it('ends the earlier of two timers where the later began, until its real stop arrives', async () => {
  const { at, phone, user, work } = await startRig();
  const [first, second] = [await phone(), await phone()];
  second.network = offline;
  at('09:00');
  await act(first, startWork({ ...work, description: 'A' }));
  first.network = offline;
  at('09:20');
  await act(first, stopWork);
  at('09:30');
  await act(second, startWork({ ...work, description: 'B' }));
  const onServer = async () => Object.fromEntries((await user.api.list('time-entries')).map((e) => [e.description, e]));

  await reconnect(second);
  expect(await onServer()).toMatchObject({
    A: { seconds: 1_800, startedAt: null, needsReview: true },
    B: { startedAt: '2027-03-01T08:30:00.000Z' },
  });
  await reconnect(first);
  expect((await onServer()).A).toMatchObject({ seconds: 1_200, needsReview: false });
  expect(stateOf(first).conflicts).toEqual([]);
});

it.each(['stop', 'edit'])(
  'keeps a timer stopped after a later offline edit, when the %s arrives first',
  async (early) => {
    const { at, phone, user, work } = await startRig();
    const phones = { stop: await phone(), edit: await phone() };
    at('09:00');
    const entry = await act(phones.stop, startWork(work));
    await phones.edit.session.flush();
    phones.stop.network = phones.edit.network = offline;
    at('12:00');
    await act(phones.stop, stopWork);
    at('12:05');
    await act(phones.edit, changeEntry(entry, { description: 'Workshop' }));
    for (const each of [phones[early], phones.stop, phones.edit]) await reconnect(each);

    expect(await user.api.list('time-entries')).toMatchObject([
      { seconds: 3 * HOUR, startedAt: null, description: 'Workshop' },
    ]);
  },
);

it('tells a continued entry from a stale write', async () => {
  const { at, phone, user, work } = await startRig();
  const mine = await phone();
  mine.network = offline;
  const entry = await act(mine, startWork(work));
  at('09:00');
  await act(mine, stopWork);
  await act(mine, continueWork(entry));
  await reconnect(mine);
  expect(await user.api.list('time-entries')).toMatchObject([{ seconds: HOUR, startedAt: '2027-03-01T08:00:00.000Z' }]);
});

it('leaves one presence open when two phones clock in offline', async () => {
  const { at, phone, user } = await startRig();
  const [first, second] = [await phone(), await phone()];
  first.network = second.network = offline;
  await act(first, clockInFrom('app'));
  at('08:45');
  await act(second, clockInFrom('app'));
  for (const each of [second, first]) await reconnect(each);
  at('16:00');
  await act(first, clockOutNow);

  const spans = (await user.api.list('presence')).map(({ from, to, needsReview }) => [from, to, needsReview]);
  expect(spans.sort()).toEqual([
    ['08:00', '08:45', true],
    ['08:45', '16:00', false],
  ]);
});

it.each([
  ['slow', -400],
  ['fast', 300],
])('lets a phone with a %s clock neither lose nor win for ever', async (_, days) => {
  const { at, phone, user, work } = await startRig();
  const [right, wrong] = [await phone(), await phone()];
  wrong.now = () => right.now() + days * 86_400_000;
  const entry = await act(right, addEntry(work, { date: '2026-01-20', timing: { seconds: HOUR } }));
  await wrong.session.flush();
  await act(wrong, changeEntry(entry, { description: 'wrong clock' }));
  expect(await user.api.list('time-entries')).toMatchObject([{ description: 'wrong clock' }]);
  at('08:01');
  await act(right, changeEntry(entry, { description: 'right clock' }));
  expect(await user.api.list('time-entries')).toMatchObject([{ description: 'right clock' }]);
});

it("lets a real stop beat the server's guess even when an edit came between them", async () => {
  const { at, phone, user, work } = await startRig();
  const [stopper, editor] = [await phone(), await phone()];
  const entry = await act(stopper, startWork(work));
  await editor.session.flush();
  stopper.network = offline;
  at('09:00');
  await act(stopper, stopWork);
  at('10:00');
  await act(editor, changeEntry(entry, { description: 'Workshop' }));
  at('11:00');
  const next = { ...work, id: 'next', date: entry.date, seconds: 0, startedAt: '2027-03-01T10:00:00.000Z' };
  await user.api.must('post', '/time-entries', next);
  await reconnect(stopper);

  const stopped = (await user.api.list('time-entries')).find(({ id }) => id === entry.id);
  expect(stopped).toMatchObject({ seconds: HOUR, description: 'Workshop', needsReview: false });
});
