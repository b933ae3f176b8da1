import sharp from 'sharp';
import { submitRequest, withdrawRequest } from '../../app/services/absenceActions';
import { addTodo, changeTodo, sendMessage, tickTodo } from '../../app/services/inboxActions';
import { discardChange, dismissConflict, takeOtherVersion } from '../../app/services/syncProblems';
import * as time from '../../app/services/timeActions';
import { deleteReceipt, saveReceipt } from '../../app/services/uploads/receiptActions';
import { addDays, dateAt, type ResourceName } from '../../domain';
import type { SimulatedPhone, World } from './world';

export type Move = (world: World, phone: SimulatedPhone) => unknown;

export const nearbyDay = (world: World) =>
  addDays(dateAt({ now: world.now, zone: 'UTC' }), world.dice.pick([0, 0, 0, -1, 1, 7, -30]));

/** A move on one of the few records that the phone changed last, so that phones often collide. */
const onRecord =
  (resource: ResourceName, move: (world: World, phone: SimulatedPhone, record) => unknown): Move =>
  async (world, phone) => {
    const { store } = phone.session;
    await store.load(resource, 'every');
    const records = store.view(resource).read('every');
    const latest = records.sort((a, b) => b.updatedAt.localeCompare(a.updatedAt) || a.id.localeCompare(b.id));
    if (latest.length > 0) await move(world, phone, world.dice.pick(latest.slice(0, 3)));
  };

const editing = (resource: ResourceName, actionFor: (record, world: World) => Parameters<World['act']>[1]) =>
  onRecord(resource, (world, phone, record) => world.act(phone, actionFor(record, world)));

const acting =
  (actionFor: (world: World) => Parameters<World['act']>[1]): Move =>
  (world, phone) =>
    world.act(phone, actionFor(world));

const someHours = ({ dice }: World) => ({ seconds: dice.pick([1, 2, 9, 14]) * 3_600 + dice.below(3_000) });

const scanReceipt: Move = async (world, phone) => {
  const id = world.newName('receipt');
  const width = 20 + world.imageWidths.size;
  world.imageWidths.set(id, width);
  const jpeg = await sharp({ create: { width, height: 20, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const fields = { title: world.newName('title'), date: null, amount: '1.00', currency: 'EUR' };
  await world.attempt(phone, () =>
    saveReceipt(phone.session, { id, isNew: true, fields, image: new Uint8Array(jpeg) }),
  );
};

const settleProblem: Move = async (world, phone) => {
  const { session } = phone;
  const { unsynced, conflicts } = session.store.state.getState();
  const refused = unsynced.find(({ refusal }) => refusal);
  if (refused) {
    world.count('refusal discarded', refused.record.version);
    world.ledger.saw(refused.record);
    await world.attempt(phone, () => discardChange(session, refused));
  } else if (conflicts.length > 0) {
    const conflict = world.dice.pick(conflicts);
    world.count('conflict settled', conflict.id);
    world.ledger.saw(conflict.other);
    await world.attempt(phone, () => world.dice.pick([takeOtherVersion, dismissConflict])(session, conflict));
  }
};

/** What a user does, with its weight. */
export const USER_MOVES: [number, Move][] = [
  [8, acting((world) => time.startWork({ ...world.work, description: world.newName('text') }))],
  [7, acting(() => time.stopWork)],
  [3, editing('time-entries', (entry) => time.continueWork(entry))],
  [5, acting((world) => time.addEntry(world.work, { date: nearbyDay(world), timing: someHours(world) }))],
  [6, editing('time-entries', (entry, world) => time.changeEntry(entry, { description: world.newName('text') }))],
  [3, editing('time-entries', (entry, world) => time.changeEntry(entry, { timing: someHours(world) }))],
  [3, editing('time-entries', (entry, world) => time.changeEntry(entry, { date: nearbyDay(world) }))],
  [1, editing('time-entries', (entry, world) => time.copyEntry(entry, nearbyDay(world)))],
  [2, editing('time-entries', (entry) => time.deleteEntry(entry))],
  [2, editing('time-entries', (entry, world) => time.settleEntry(entry, world.now - 600_000))],
  [9, acting(() => time.toggleClock('app'))],
  [2, editing('presence', (presence, { dice }) => time.savePresence(presence, { from: `0${dice.below(9)}:15` }))],
  [1, editing('presence', (presence) => time.deletePresence(presence))],
  [
    3,
    acting((world) => {
      const startDate = addDays('2027-06-07', world.dice.below(4));
      const days = { startDate, endDate: startDate, halfDayStart: false, halfDayEnd: false };
      return submitRequest({ ...days, type: 'holiday', comment: world.newName('text') });
    }),
  ],
  [2, editing('absences', ({ id }) => withdrawRequest(id))],
  [2, acting((world) => addTodo({ title: world.newName('title'), note: '', dueDate: null }))],
  [2, editing('todos', ({ id, done }) => tickTodo(id, !done))],
  [1, editing('todos', ({ id }, world) => changeTodo(id, { title: world.newName('title') }))],
  [1, acting((world) => sendMessage(world.workspace.office.id, world.newName('text')))],
  [4, scanReceipt],
  [
    2,
    onRecord('receipts', (world, phone, { id }) =>
      world.attempt(phone, () =>
        saveReceipt(phone.session, { id, isNew: false, fields: { title: world.newName('title') } }),
      ),
    ),
  ],
  [1, onRecord('receipts', (world, phone, { id }) => world.attempt(phone, () => deleteReceipt(phone.session, id)))],
  [4, settleProblem],
  [5, (_, phone) => void phone.session.flush()],
];

const HOUR_MS = 3_600_000;

/** What befalls a phone. */
export const MISHAPS: [number, Move][] = [
  [8, (world, phone) => (world.count('no signal', phone.name), (phone.offline = true))],
  [6, ({ dice }, phone) => (phone.writesUntilCrash = dice.below(8))],
  [2, (world, phone) => (world.count('killed', phone.name), phone.kill())],
  [2, (world, phone) => (world.count('full disk', phone.name), (phone.diskFull = true))],
  [
    3,
    (world, phone) => {
      phone.clockErrorMs = world.dice.pick([
        0,
        40_000,
        -40_000,
        3 * HOUR_MS,
        -3 * HOUR_MS,
        72 * HOUR_MS,
        -72 * HOUR_MS,
      ]);
      world.count('wrong clock', `${phone.name} ${phone.clockErrorMs}`);
    },
  ],
  [1, ({ dice }, phone) => (phone.zone = dice.pick(['Europe/Berlin', 'America/New_York', 'Asia/Kolkata']))],
  [
    2,
    (world, phone) => {
      const key = world.dice.pick([...phone.disk.cache.keys()].sort());
      if (!key) return;
      world.count('unreadable value', `${phone.name} ${key}`);
      phone.kill();
      phone.disk.cache.set(key, '{"cut');
    },
  ],
];
