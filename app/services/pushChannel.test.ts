import { newId } from '../../backend/testing/testServer';
import { LocalPushChannel } from './pushChannel';
import { startRig } from './testing/rig';

async function startListening() {
  const { phone: openPhone, workspace, user } = await startRig();
  const phone = await openPhone();
  const granted = async () => 'granted';
  const channel = new LocalPushChannel(phone.session, { permission: granted, requestPermission: granted });
  const told = [];
  channel.onMessage(({ body }) => told.push(body));
  await channel.check();
  const { office } = workspace;
  const send = (body, fields = {}, from = office, to = user) =>
    from.api.must('post', '/messages', { id: newId(), toUserId: to.id, body, ...fields });
  const pull = () => phone.session.flush().then(() => channel.check());
  return { user, office, told, send, pull };
}

test('tells once of a message, also one written offline last month, and not of own or read ones', async () => {
  const { user, office, told, send, pull } = await startListening();
  await send('own', {}, user, office);
  const read = await send('read on the web');
  await user.api.must('put', `/messages/${read.id}`, { ...read, updatedAt: undefined, readAt: read.sentAt });
  await send('new');
  await pull();
  await send('late', { sentAt: '2027-02-27T10:00:00Z' });
  await pull();
  await pull();
  expect(told).toEqual(['new', 'late']);
});

test('after a long absence it tells of the newest 20, in order', async () => {
  const { told, send, pull } = await startListening();
  const minutes = Array.from({ length: 25 }, (_, index) => String(10 + index));
  for (const minute of minutes) await send(minute, { sentAt: `2027-03-01T06:${minute}:00Z` });
  await pull();
  expect(told).toEqual(minutes.slice(5));
});
