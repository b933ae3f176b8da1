import { catchUp, runShortcut } from './shortcuts';
import { offline, shown, startRig } from './testing/rig';

const TOGGLE = { action: 'toggle-clock' } as const;

async function toggle(phone) {
  await catchUp(phone.session);
  await runShortcut(phone.session, TOGGLE, phone.now());
}

test('a toggle from a cold start knows of a clock-in made on the web', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  phone.kill();
  const presence = { id: 'web', date: '2027-03-01', from: '08:00', source: 'web', timeZone: 'Europe/Berlin' };
  await rig.user.api.must('post', '/presence', presence);
  rig.at('08:10');
  await phone.restart();
  await toggle(phone);
  expect(await shown(phone, 'presence')).toMatchObject([{ id: 'web', to: '08:10' }]);
});

test('a connection that hangs holds a toggle up for 1.5 s and no longer', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  phone.network = () => new Promise(() => {});
  await phone.restart();
  const toggled = toggle(phone);
  phone.timers.find(({ ms }) => ms === 1_500).task();
  await toggled;
  expect(await shown(phone, 'presence')).toMatchObject([{ to: null, source: 'shortcut' }]);
});

test('a repeat is refused across a restart, but a refused run does not count as a run', async () => {
  const phone = await (await startRig()).phone();
  phone.network = offline;
  const clockOut = () => runShortcut(phone.session, { action: 'clock-out' }, phone.now());
  await expect(clockOut()).rejects.toMatchObject({ code: 'not_clocked_in' });
  await expect(clockOut()).rejects.toMatchObject({ code: 'not_clocked_in' });
  await toggle(phone);
  await phone.restart();
  await expect(toggle(phone)).rejects.toMatchObject({ code: 'shortcut_repeated' });
  expect(await shown(phone, 'presence')).toMatchObject([{ to: null }]);
});
