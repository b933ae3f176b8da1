import { DAY_MS } from '../../../../domain';
import { refusal, setScene, tally, times } from '../../../testing/scene';
import { createClient, newId, signIn, startTestServer } from '../../../testing/testServer';

const scene = setScene({ trustProxy: 1 });
const from = (address) => ({ 'X-Forwarded-For': address });
const login = (fields = {}, address = scene.workspace.id) =>
  scene.server.api.request('post', '/auth/login', { ...scene.user.credentials, ...fields }, from(address));
const refresh = (refreshToken) => scene.server.api.post('/auth/refresh', { refreshToken });
const withToken = (token, path = '/me') =>
  scene.server.api.request('get', path, undefined, { Authorization: `Bearer ${token}` });

async function expectEnded({ accessToken, refreshToken }) {
  for (const path of ['/me', '/changes'])
    expect(await withToken(accessToken, path)).toMatchObject(refusal(401, 'unauthorized'));
  expect(await refresh(refreshToken)).toMatchObject(refusal(401, 'unauthorized'));
}

test('signing in ignores case and outer spaces, and answers with the user and no secret', async () => {
  const { workspaceId, email } = scene.user.credentials;
  const { body } = await login({ workspaceId: ` ${workspaceId.toUpperCase()} `, email: `${email.toUpperCase()} ` });
  expect(body.user).toMatchObject({ workspaceId, email, role: 'employee', weeklyTargetHours: 40, deleted: false });
  expect(JSON.stringify(body.user)).not.toMatch(/password|\$2[aby]\$/i);
  expect((await withToken(body.accessToken)).body).toEqual(body.user);
});

test('a wrong workspace, address or password all get the same reply', async () => {
  const wrong = [{ workspaceId: 'none' }, { email: 'no@test.example' }, { email: 'a\0b' }, { password: 'wrong' }];
  for (const fields of wrong) expect(await login(fields)).toMatchObject(refusal(401, 'wrong_credentials'));
});

test('a password counts in full, however its letters are composed', async () => {
  const password = 'ü'.repeat(36);
  const { credentials } = await scene.workspace.addUser({ password });
  expect((await login({ ...credentials, password: password.normalize('NFD') })).status).toBe(200);
  expect((await login({ ...credentials, password: `${password}x` })).status).toBe(401);
});

test('tokens expire, and neither kind stands in for the other', async () => {
  const { accessToken, refreshToken } = scene.user.tokens;
  expect((await withToken(refreshToken)).status).toBe(401);
  expect((await refresh(accessToken)).status).toBe(401);
  scene.now += 16 * 60_000;
  expect((await withToken(accessToken)).status).toBe(401);
  const renewed = (await refresh(refreshToken)).body;
  expect((await withToken(renewed.accessToken)).status).toBe(200);
  scene.now += 181 * DAY_MS;
  await expectEnded(renewed);
});

test('an old refresh token works until its successor is used', async () => {
  const old = scene.user.tokens.refreshToken;
  const replies = await Promise.all(times(5, () => refresh(old)));
  expect(tally(replies)).toEqual({ 200: 5 });
  expect((await refresh(replies[2].body.refreshToken)).status).toBe(200);
  expect((await refresh(old)).status).toBe(401);
});

test('signing out ends that sign-in only, by either token', async () => {
  const [second, third] = [(await login()).body, (await login()).body];
  await scene.server.api.must('post', '/auth/logout', { refreshToken: second.refreshToken });
  await createClient(scene.server.url, third).must('post', '/auth/logout');
  await expectEnded(second);
  await expectEnded(third);
  expect((await scene.api.get('/me')).status).toBe(200);
});

test('a new password ends the other sign-ins and keeps this one', async () => {
  const other = (await login()).body;
  const change = (fields) =>
    scene.api.post('/me/password', {
      currentPassword: scene.user.credentials.password,
      newPassword: 'a-new-password',
      ...fields,
    });
  expect(await change({ currentPassword: 'wrong' })).toMatchObject(refusal(422, 'wrong_password', 'currentPassword'));
  expect(await change({ newPassword: 'short' })).toMatchObject(refusal(422, 'password_too_short', 'newPassword'));
  expect((await change({})).status).toBe(200);
  await expectEnded(other);
  expect((await scene.api.get('/me')).status).toBe(200);
  expect([(await login()).status, (await login({ password: 'a-new-password' })).status]).toEqual([401, 200]);
  expect(tally(await Promise.all(times(12, () => change({ currentPassword: 'wrong' }))))).toEqual({ 422: 10, 429: 2 });
});

test.each([{ deleted: true }, { password: 'reset-by-office' }])(
  'the office ends sign-ins at once with %o',
  async (changes) => {
    await scene.office.must('put', `/office/users/${scene.user.id}`, changes);
    await expectEnded(scene.user.tokens);
    expect((await login()).status).toBe(401);
  },
);

describe('the sign-in limit', () => {
  test('allows ten guesses however many come at once, and then not even the right one', async () => {
    expect(tally(await Promise.all(times(30, () => login({ password: 'wrong' }))))).toEqual({ 401: 10, 429: 20 });
    const blocked = await login();
    expect(blocked).toMatchObject({ ...refusal(429, 'too_many_attempts'), headers: { 'retry-after': '900' } });
    expect((await login({}, 'another address')).status).toBe(200);
    scene.now += 15 * 60_000;
    expect((await login()).status).toBe(200);
  });

  test('holds for an account across addresses', async () => {
    const guesses = await Promise.all(times(55, (index) => login({ password: 'wrong' }, `10.1.0.${index}`)));
    expect(tally(guesses)).toEqual({ 401: 50, 429: 5 });
  });

  test('holds for an address across accounts, and still lets its office in', async () => {
    const guesses = await Promise.all(times(55, () => login({ email: `${newId()}@test.example` })));
    expect(tally(guesses)).toEqual({ 401: 50, 429: 5 });
    expect(tally(await Promise.all(times(60, () => login())))).toEqual({ 200: 60 });
    expect([(await login({ password: 'wrong' })).status, (await login()).status]).toEqual([429, 429]);
  });

  test('believes no forwarded address unless a proxy is configured', async () => {
    const server = await startTestServer();
    onTestFinished(() => server.close());
    const { credentials } = (await server.createWorkspace()).office;
    const guess = (index) =>
      server.api.request('post', '/auth/login', { ...credentials, password: 'wrong' }, from(`10.2.0.${index}`));
    expect(tally(await Promise.all(times(12, guess)))).toEqual({ 401: 10, 429: 2 });
    await expect(signIn(server.url, credentials)).rejects.toThrow('429');
  });
});
