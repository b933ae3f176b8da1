import { OFFICE_MOVES } from './officeMoves';
import { MISHAPS, USER_MOVES } from './phoneMoves';
import { calmDown, judge } from './verdict';
import { World } from './world';

const RUN_LENGTHS = [20, 25, 40, 75];

async function step(world: World, faultPercent: number) {
  const { dice, network } = world;
  const phone = dice.pick(world.phones);
  world.now += dice.weighted([
    [60, 1_000],
    [38, 60_000 * (1 + dice.below(40))],
    [2, 3_600_000 * (1 + dice.below(20))],
  ]);
  if (dice.chance(20)) phone.offline = false;
  if (dice.chance(40)) phone.diskFull = false;
  await world.revive(phone);
  await world.rest();
  const isUsable = phone.isOn && phone.sessions.session?.store.state.getState().firstPull === 1;
  await dice.weighted<() => unknown>([
    [80, () => (isUsable ? dice.weighted(USER_MOVES)(world, phone) : void phone.sessions.session?.flush())],
    [10, () => dice.weighted(MISHAPS)(world, phone)],
    [7, () => dice.weighted(OFFICE_MOVES)(world)],
    [5, () => phone.timers.shift()?.task()],
  ])();
  for (let moves = dice.below(14); await world.rest(), moves > 0 && network.flights.length > 0; moves -= 1) {
    await network.step(faultPercent);
  }
}

/** Plays one seed. The result has a `failure` if anything was lost, doubled or left in disagreement. */
export async function simulate(seed: number) {
  const world = new World(seed);
  await world.open();
  const faultPercent = world.dice.pick([0, 5, 20]);
  let failure: Error | undefined;
  try {
    await calmDown(world, 1);
    for (let left = world.dice.pick(RUN_LENGTHS); left > 0; left -= 1) await step(world, faultPercent);
    await judge(world);
  } catch (error) {
    failure = error;
  }
  for (const phone of world.phones) phone.kill();
  await world.server.close();
  return { failure, story: world.story, counts: { ...world.counts, ...world.network.faults } };
}
