import { at, refusal, setScene } from '../../testing/scene';

const scene = setScene();
const byOffice = (changes) => scene.office.must('put', `/office/users/${scene.user.id}`, changes);
const byUser = (changes) => scene.api.must('put', '/me', changes);

test('a user changes only their profile, and colleagues see the new name', async () => {
  const me = await byUser({
    name: 'Renamed',
    role: 'office',
    weeklyTargetHours: 1,
    email: 'x@test.example',
    deleted: true,
  });
  expect(me).toMatchObject({
    name: 'Renamed',
    role: 'employee',
    weeklyTargetHours: 40,
    email: scene.user.user.email,
    deleted: false,
  });
  expect((await scene.office.list('users')).at(-1)).toMatchObject({ id: me.id, name: 'Renamed' });
  expect((await scene.api.get('/office/users')).status).toBe(403);
});

test('an offline profile edit neither loses to nor undoes an office edit of other fields', async () => {
  const { user } = scene.user;
  scene.now += 60_000;
  const edited = await byOffice({ holidayEntitlementDays: 30 });
  const change = { ...user, locale: 'de', updatedAt: at('19:00'), changeId: 'mine', baseVersion: user.version };
  const me = await byUser(change);
  expect(me).toMatchObject({ locale: 'de', holidayEntitlementDays: 30, version: 'mine' });
  expect(me).not.toHaveProperty('conflict');
  expect(me.updatedAt > edited.updatedAt).toBe(true);
  expect(await byUser(change)).toEqual(me);
});

test('where both changed one field, the later wins and the user is told', async () => {
  const baseVersion = scene.user.user.version;
  scene.now += 60_000;
  await byOffice({ name: 'By the office' });
  const earlier = await byUser({ name: 'Earlier', locale: 'de', updatedAt: at('20:00:30'), baseVersion });
  expect(earlier).toMatchObject({ name: 'By the office', locale: 'de', conflict: { outcome: 'lost' } });
  const later = await byUser({ name: 'Later', updatedAt: at('20:02'), baseVersion });
  expect(later).toMatchObject({ name: 'Later', conflict: { outcome: 'replaced', other: { name: 'By the office' } } });
});

test('the office changes what it sends, and is not told the shortcut key', async () => {
  const adjustments = [{ date: '2027-01-01', seconds: 3_600, note: 'Opening balance' }];
  await byOffice({ adjustments, weeklyTargetHours: 30 });
  const person = await byOffice({
    email: ' New@Test.example',
    shortcutKey: 'chosen-by-the-office',
    workspaceId: 'other',
  });
  expect(person).toMatchObject({
    adjustments,
    weeklyTargetHours: 30,
    email: 'new@test.example',
    workspaceId: scene.workspace.id,
  });
  expect(await scene.api.must('get', '/me')).toEqual({ ...person, shortcutKey: scene.user.user.shortcutKey });
  expect(JSON.stringify(await scene.office.list('office/users'))).not.toContain('shortcutKey');
});

test('an address is used once, and the last office user stays', async () => {
  const { office } = scene.workspace;
  const twin = { email: scene.user.user.email.toUpperCase(), name: 'Twin', password: 'twin-password' };
  expect(await scene.office.post('/office/users', twin)).toMatchObject(refusal(409, 'already_exists', 'email'));
  expect(await scene.office.put(`/office/users/${office.id}`, { email: twin.email })).toMatchObject(
    refusal(409, 'already_exists'),
  );
  for (const changes of [{ role: 'employee' }, { deleted: true }]) {
    expect(await scene.office.put(`/office/users/${office.id}`, changes)).toMatchObject(
      refusal(409, 'last_office_user'),
    );
  }
  await byOffice({ role: 'office' });
  await scene.api.must('put', `/office/users/${office.id}`, { role: 'employee' });
  expect((await scene.office.get('/office/users')).status).toBe(403);
});

test('new hours keep the earlier terms, also where there was no contract', async () => {
  await scene.api.must('post', '/time-entries', scene.entry({ date: '2025-06-02' }));
  const hours = (from, daily) => ({ from, hoursByWeekday: [daily, daily, daily, daily, daily, 0, 0] });
  const change = (contract) => scene.office.must('post', `/office/users/${scene.user.id}/contracts`, contract);
  await change(hours('2027-04-01', 6));
  await change(hours('2027-04-01', 4));
  expect(await change(hours('2027-02-01', 7))).toMatchObject({
    contracts: [hours('2025-01-01', 8), hours('2027-02-01', 7), hours('2027-04-01', 4)],
    weeklyTargetHours: 20,
  });
});
