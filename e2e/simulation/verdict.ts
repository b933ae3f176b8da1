import assert from 'node:assert/strict';
import sharp from 'sharp';
import { discardChange } from '../../app/services/syncProblems';
import { DAY_SECONDS, isOpen, isRunning, monthOf, sumSeconds } from '../../domain';
import { TRACKED } from './ledger';
import type { SimulatedPhone, World } from './world';

/** Ends all faults and lets every phone sync until nothing moves. */
export async function calmDown(world: World, rounds: number) {
  for (const phone of world.phones)
    Object.assign(phone, { offline: false, diskFull: false, writesUntilCrash: Infinity });
  for (let round = 0; round < rounds; round += 1) {
    for (const phone of world.phones) {
      await world.revive(phone);
      for (const resource of TRACKED) await phone.sessions.session?.store.load(resource, 'every');
      void phone.sessions.session?.flush();
    }
    for (let steps = 0; await world.rest(), world.network.flights.length > 0; steps += 1) {
      assert.ok(steps < 5_000, 'The phones never stop syncing.');
      await world.network.step(0);
    }
  }
}

const byId = (records) => records.filter(({ deleted }) => !deleted).sort((a, b) => a.id.localeCompare(b.id));

function checkRules({ 'time-entries': entries, presence }) {
  assert.ok(entries.filter(isRunning).length <= 1, 'Two timers run.');
  assert.ok(presence.filter(isOpen).length <= 1, 'Two presences are open.');
  for (const { date } of entries) {
    assert.ok(sumSeconds(entries.filter((entry) => entry.date === date)) <= DAY_SECONDS, `${date} holds over 24 h.`);
  }
}

async function checkImages(world: World, receipts) {
  for (const { id, state, deleted } of receipts) {
    if (deleted) continue;
    assert.notEqual(state, 'draft', `The image of ${id} never arrived.`);
    const { body } = await world.web.api.download(`/receipts/${id}/image`);
    assert.equal((await sharp(body).metadata()).width, world.imageWidths.get(id), `${id} has another image.`);
  }
}

/** Restarts with no network first, so that what is compared is what the phone stored. */
async function checkAgreement(phone: SimulatedPhone, onServer) {
  for (const change of phone.session.store.state.getState().unsynced) await discardChange(phone.session, change);
  phone.offline = true;
  await phone.restart();
  const { store } = phone.session;

  await store.load('time-entries', store.view('time-entries').shelvesToCount());
  const tallies = store.view('time-entries').tallies();
  for (const month of new Set([
    ...Object.keys(tallies),
    ...onServer['time-entries'].map(({ date }) => monthOf(date)),
  ])) {
    const expected = sumSeconds(onServer['time-entries'].filter(({ date }) => monthOf(date) === month));
    assert.equal(tallies[month] ?? 0, expected, `Phone ${phone.name} has another total for ${month}.`);
  }
  for (const resource of TRACKED) {
    await store.load(resource, 'every');
    assert.deepEqual(
      byId(store.view(resource).read('every')),
      byId(onServer[resource]),
      `Phone ${phone.name} differs.`,
    );
  }
}

/** Throws unless everything that users did is accounted for and all sides agree. */
export async function judge(world: World) {
  await calmDown(world, 3);
  const { ledger } = world;
  const lists = await Promise.all(TRACKED.map((resource) => world.web.api.list(resource)));
  const onServer = Object.fromEntries(TRACKED.map((resource, index) => [resource, lists[index]]));
  for (const record of lists.flat()) ledger.saw(record);
  for (const phone of world.phones) {
    const { unsynced, conflicts } = phone.session.store.state.getState();
    assert.deepEqual(
      unsynced.filter(({ refusal }) => !refusal),
      [],
      `Phone ${phone.name} is stuck.`,
    );
    for (const { record } of unsynced) ledger.saw(record);
    for (const { other } of conflicts) ledger.saw(other);
  }
  const [loss] = ledger.losses();
  assert.ok(!loss, loss);
  assert.deepEqual(ledger.strays(lists.flat()), []);
  checkRules(onServer);
  await checkImages(world, onServer.receipts);
  for (const phone of world.phones) await checkAgreement(phone, onServer);
}
