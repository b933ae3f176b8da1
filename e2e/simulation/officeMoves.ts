import { entriesFor, seedRecords } from '../../backend/testing/bulk';
import { signIn, TEST_PASSWORD } from '../../backend/testing/testServer';
import { blankEntry, isRunning, toInstant, withoutStamps } from '../../domain';
import { nearbyDay } from './phoneMoves';
import type { World } from './world';

/** Writes as a plain outside client does: a whole record, with no version and no `changeId`. */
async function writeOnWeb(world: World, record, before?) {
  const { status } = await world.web.api.put(`/time-entries/${record.id}`, withoutStamps(record));
  if (status !== 200) return;
  world.count('web write', JSON.stringify(record));
  world.ledger.saw(before);
  world.ledger.wrote('time-entries', record, 'web');
}

async function editOnWeb(world: World) {
  const entries = (await world.web.api.list('time-entries')).filter(({ deleted }) => !deleted);
  const entry = world.dice.pick(entries.slice(-3));
  if (!entry) return;
  const ran = Math.max(1, Math.round((world.now - Date.parse(entry.startedAt)) / 1000));
  const stop = isRunning(entry) ? [{ startedAt: null, seconds: entry.seconds + ran }] : [{ date: nearbyDay(world) }];
  await writeOnWeb(world, { ...entry, ...world.dice.pick([{ description: world.newName('text') }, ...stop]) }, entry);
}

function startOnWeb(world: World) {
  const startedAt = toInstant(world.now);
  const owner = { id: world.newName('web'), userId: world.web.id, date: startedAt.slice(0, 10) };
  return writeOnWeb(world, { ...blankEntry(world.work, owner), startedAt });
}

/** Enough records at once to make the phones rewrite their shelves. */
async function importHistory(world: World) {
  const made = entriesFor([world.web.id], world.work, { perUser: 26, perDay: 1, lastDay: '2027-02-10' });
  const entries = [...made].map((entry) => ({ ...entry, id: world.newName('old'), seconds: 60 }));
  await seedRecords(world.server.backend, world.workspace.id, 'time-entries', entries);
  for (const entry of entries) world.ledger.wrote('time-entries', entry, 'import');
}

const deciding = (resource: string, isWaiting: (record) => boolean, verbs: string[]) => async (world: World) => {
  const record = world.dice.pick((await world.web.api.list(resource)).filter(isWaiting));
  if (!record) return;
  world.count('office decision', record.id);
  world.ledger.saw(record);
  await world.workspace.office.api.must('post', `/office/${resource}/${record.id}/${world.dice.pick(verbs)}`, {});
};

async function endSignIns(world: World) {
  world.count('sessions ended');
  await world.workspace.office.api.must('put', `/office/users/${world.web.id}`, { password: TEST_PASSWORD });
  world.web = await signIn(world.server.url, world.web.credentials);
}

export const OFFICE_MOVES: [number, (world: World) => Promise<void>][] = [
  [8, editOnWeb],
  [2, startOnWeb],
  [2, importHistory],
  [4, deciding('absences', ({ status }) => status === 'pending', ['approve', 'decline'])],
  [2, deciding('receipts', ({ state, deleted }) => state === 'pending_web' && !deleted, ['submit'])],
  [1, endSignIns],
];
