import { TEST_PASSWORD } from '../../backend/testing/testServer';
import { perform } from './actions';
import { act, offline, reconnect, shown, startRig, stateOf } from './testing/rig';
import { overHttp, TestPhone } from './testing/testPhone';
import { addEntry, clockInFrom } from './timeActions';

const AN_HOUR = { timing: { seconds: 3_600 } };
const statusOf = (phone) => phone.sessions.state.getState().status;
const everythingOn = (phone) => Object.values(phone.disk).flatMap((values: Map<string, string>) => [...values.keys()]);

it('refreshes once for five requests that get a 401 together', async () => {
  const { at, phone } = await startRig();
  const mine = await phone();
  const urls = [];
  mine.network = (request) => (urls.push(request.url), overHttp(request));
  at('12:00');
  const replies = await Promise.all(Array.from({ length: 5 }, () => mine.session.api.changes()));
  expect(replies.map(({ serverTime }) => serverTime)).toEqual(Array(5).fill('2027-03-01T11:00:00.000Z'));
  expect(urls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

it('stays signed in when the reply to a refresh is lost', async () => {
  const { at, phone, user } = await startRig();
  const mine = await phone();
  mine.network = (request) => (request.url === '/auth/refresh' ? overHttp(request).then(offline) : overHttp(request));
  at('12:00');
  await act(mine, clockInFrom('app'));
  expect(statusOf(mine)).toBe('signedIn');
  await reconnect(mine);
  expect(await user.api.list('presence')).toHaveLength(1);
});

it('does not take a locked keychain for a sign-out', async () => {
  const mine = await (await startRig()).phone();
  mine.onRead = (key) => {
    if (key.endsWith('Token')) throw new Error('Locked');
  };
  await mine.restart();
  expect(await mine.session.sync.run()).toBe(false);
  mine.onRead = () => {};
  expect(await mine.session.sync.run()).toBe(true);
});

it("keeps an expired user's unsent work from the next user, and for their return", async () => {
  const { phone, server, user, work, workspace } = await startRig();
  const [mine, colleague] = [await phone(), await workspace.addUser()];
  mine.network = offline;
  await act(mine, addEntry(work, AN_HOUR));
  await workspace.office.api.must('put', `/office/users/${user.id}`, { password: TEST_PASSWORD });
  await reconnect(mine);
  await expect
    .poll(() => mine.sessions.state.getState())
    .toMatchObject({ status: 'signedOut', expired: { user: { id: user.id } } });

  await mine.sessions.signIn(colleague.credentials, server.url);
  await mine.session.flush();
  expect(await shown(mine, 'time-entries')).toEqual([]);
  expect(await colleague.api.list('time-entries')).toEqual([]);
  await mine.sessions.signOut();

  await mine.sessions.signIn(user.credentials, server.url);
  await mine.session.flush();
  expect(await shown(await phone(), 'time-entries')).toMatchObject([{ seconds: 3_600 }]);
});

it("stores nothing of one user's hanging request as the next user's", async () => {
  const { phone, server, work, workspace } = await startRig();
  const [mine, colleague] = [await phone(), await workspace.addUser()];
  let release;
  const hanging = new Promise((resolve) => (release = resolve));
  mine.network = vi.fn((request) => hanging.then(() => overHttp({ ...request, signal: undefined })));
  const first = mine.session;
  await perform(first, addEntry({ ...work, description: 'private' }, AN_HOUR));
  await expect.poll(() => mine.network).toHaveBeenCalled();
  await mine.sessions.signOut();
  mine.network = overHttp;
  await mine.sessions.signIn(colleague.credentials, server.url);
  release();
  await Promise.all([first.flush(), mine.session.flush()]);

  expect(await colleague.api.list('time-entries')).toEqual([]);
  expect([...mine.disk.own.values(), ...mine.disk.cache.values()].join()).not.toContain('private');
});

it('syncs before a sign-out, counts what would be lost, and leaves nothing behind', async () => {
  const mine = await (await startRig()).phone();
  mine.network = offline;
  await act(mine, clockInFrom('app'));
  expect(await mine.sessions.prepareSignOut()).toBe(1);
  mine.network = overHttp;
  expect(await mine.sessions.prepareSignOut()).toBe(0);
  await mine.sessions.signOut();
  expect(everythingOn(mine)).toEqual([]);
});

it('opens offline with its data', async () => {
  const mine = await (await startRig()).phone();
  await act(mine, clockInFrom('app'));
  mine.network = offline;
  await mine.restart();
  expect(stateOf(mine).firstPull).toBe(1);
  expect(mine.session.store.view('presence').pinned()).toMatchObject([{ from: '08:00', to: null }]);
});

it('stores nothing when a sign-in fails', async () => {
  const { server, user } = await startRig();
  const phone = new TestPhone();
  const wrong = { ...user.credentials, password: 'wrong' };
  await expect(phone.sessions.signIn(wrong, server.url)).rejects.toMatchObject({ code: 'wrong_credentials' });
  phone.network = offline;
  await expect(phone.sessions.signIn(user.credentials, server.url)).rejects.toThrow("Can't reach the server");
  await expect(phone.sessions.signIn(user.credentials, ' ')).rejects.toMatchObject({ code: 'bad_server_address' });
  expect(everythingOn(phone)).toEqual([]);
});

it.each([
  [' Time.Example.com/ ', 'https://time.example.com'],
  ['http://office-server:8080/app/balance', 'http://office-server:8080'],
  ['https://example.com/Time/web/', 'https://example.com/Time'],
  ['https://app', 'https://app'],
])('reads the server address %j', async (typed, baseURL) => {
  const phone = new TestPhone();
  phone.network = vi.fn(offline);
  await phone.sessions.signIn({ workspaceId: 'w', email: 'e', password: 'p' }, typed).catch(() => {});
  expect(phone.network).toHaveBeenCalledWith(expect.objectContaining({ baseURL }));
});
