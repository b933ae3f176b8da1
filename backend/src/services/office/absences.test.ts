import { at, refusal, setScene, tally, times } from '../../../testing/scene';
import { newId } from '../../../testing/testServer';

const scene = setScene();
const week = (fields = {}) => ({
  id: newId(),
  type: 'holiday',
  startDate: '2027-05-03',
  endDate: '2027-05-07',
  ...fields,
});
const ask = (request) => scene.api.post('/absences', request);
const decide = ({ id }, verb) => scene.office.post(`/office/absences/${id}/${verb}`);

test('days are derived, and follow holidays and contracts without counting as an edit', async () => {
  const { body: asked } = await ask(week({ days: 1 }));
  expect(asked).toMatchObject({ days: 5, status: 'pending', createdAt: at('20:00') });
  let cursor = asked.storedAt;
  async function expectDays(days) {
    const page = await scene.api.must('get', `/absences?updatedSince=${cursor}`);
    expect(page.items).toEqual([{ ...asked, days, storedAt: page.cursor }]);
    cursor = page.cursor;
  }
  const holiday = await scene.office.must('post', '/office/public-holidays', { date: '2027-05-06', name: 'Ascension' });
  await expectDays(4);
  const revise = (changes) => scene.office.must('put', `/office/public-holidays/${holiday.id}`, changes);
  await revise({ halfDay: true });
  await expectDays(4.5);
  await revise({ date: '2027-06-01' });
  await expectDays(5);
  await scene.office.must('put', `/office/users/${scene.user.id}`, {
    contracts: [{ from: '2027-01-01', hoursByWeekday: [8, 8, 8, 0, 0, 0, 0] }],
  });
  await expectDays(3);
});

test('of overlapping requests made at once, one stands, and its repeat is no overlap', async () => {
  const requests = times(10, () => week({ changeId: newId() }));
  const replies = await Promise.all(requests.map(ask));
  expect(tally(replies)).toEqual({ 200: 1, 409: 9 });
  const standing = replies.findIndex(({ status }) => status === 200);
  expect((await ask(requests[standing])).body).toEqual(replies[standing].body);
  await ask({ ...requests[standing], status: 'withdrawn', changeId: newId() });
  expect((await ask(week())).status).toBe(200);
});

test('the app can neither decide nor overwrite a decision, whatever the stamps', async () => {
  expect(await ask(week({ status: 'approved' }))).toMatchObject(refusal(409, 'absence_office_decides'));
  const request = week({ changeId: newId(), updatedAt: at('09:00') });
  await ask(request);
  const { body: approved } = await decide(request, 'approve');
  for (const updatedAt of [at('08:00'), at('23:00')]) {
    expect(await ask({ ...request, status: 'withdrawn', changeId: newId(), updatedAt })).toMatchObject(
      refusal(409, 'absence_locked'),
    );
  }
  for (const repeat of [request, approved]) expect((await ask(repeat)).body).toEqual(approved);
});

test('a withdrawal and an approval at once leave one of them', async () => {
  const request = week();
  await ask(request);
  const [withdrawal, approval] = await Promise.all([
    ask({ ...request, status: 'withdrawn' }),
    decide(request, 'approve'),
  ]);
  const [stored] = await scene.api.list('absences');
  expect(stored.status).toBe(approval.status === 200 ? 'approved' : 'withdrawn');
  expect(approval.status === 200 ? withdrawal.status : approval.status).toBe(409);
});

test('the office decides pending requests, and can take a decision back while its dates are free', async () => {
  const { body: request } = await ask(week());
  expect(await scene.office.must('get', '/office/absences')).toEqual({ items: [request] });
  const { body: approved } = await decide(request, 'approve');
  expect((await decide(request, 'approve')).body).toEqual(approved);
  expect(await decide(request, 'decline')).toMatchObject(refusal(409, 'absence_not_pending'));
  expect((await decide(request, 'reopen')).body.status).toBe('pending');
  await decide(request, 'decline');
  await ask(week());
  expect(await decide(request, 'reopen')).toMatchObject(refusal(409, 'absence_overlap'));
  const { body: withdrawn } = await ask(week({ status: 'withdrawn' }));
  expect(await decide(withdrawn, 'reopen')).toMatchObject(refusal(409, 'absence_not_decided'));
});

test('a person has one holiday account a year, which only they and the office see', async () => {
  const account = { userId: scene.user.id, year: 2027, entitlementDays: 28 };
  await scene.office.must('put', '/office/holiday-account', { ...account, carriedOverDays: 2.5 });
  const stored = await scene.office.must('put', '/office/holiday-account', { ...account, entitlementDays: 30 });
  expect(stored).toMatchObject({ entitlementDays: 30, carriedOverDays: 2.5 });
  expect(await scene.api.list('holiday-account')).toEqual([stored]);
  expect(await scene.office.list('office/holiday-account')).toEqual([stored]);
  expect(await (await scene.workspace.addUser()).api.list('holiday-account')).toEqual([]);
});

test("a year's public holidays are filled once, for a known region", async () => {
  const fill = (fields) => scene.office.post('/office/public-holidays/fill', { year: 2027, country: 'de', ...fields });
  const dates = async (fields) => (await fill(fields)).body.items.map(({ date }) => date);
  const national = ['01-01', '03-26', '03-29', '05-01', '05-06', '05-17', '10-03', '12-25', '12-26'];
  expect(await dates({})).toEqual(national.map((day) => `2027-${day}`));
  expect(await dates({ region: 'BW' })).toEqual(['2027-01-06', '2027-05-27', '2027-11-01']);
  expect(await fill({ country: 'XX' })).toMatchObject(refusal(422, 'unknown_region', 'country'));
  expect(await fill({ region: 'XX' })).toMatchObject(refusal(422, 'unknown_region', 'region'));
});
