import { dateAt, sumSeconds, targetPlan, targetSeconds, workCalendar } from '../../../domain';
import { signIn, startTestServer } from '../../testing/testServer';
import { ensureDemo } from './index';

test.each(['2027-01-01T00:30', '2027-03-17T12:00', '2028-12-25T23:50'])(
  'the demo is believable at %s',
  async (time) => {
    const now = new Date(time).getTime();
    const server = await startTestServer({ now: () => now });
    onTestFinished(() => server.close());
    await ensureDemo(server.backend);
    await ensureDemo(server.backend);
    const as = (name) =>
      signIn(server.url, { workspaceId: 'demo', email: `${name}@demo.example`, password: 'demo-password' });
    const today = dateAt({ now, zone: Intl.DateTimeFormat().resolvedOptions().timeZone });

    const { api, user } = await as('employee');
    const [entries, presences, absences] = await Promise.all(['time-entries', 'presence', 'absences'].map(api.list));
    expect(entries.filter(({ date, startedAt }) => date > today || startedAt)).toEqual([]);
    expect(presences.filter(({ date, to }) => date > today || !to || (date === today && to > time.slice(11)))).toEqual(
      [],
    );
    const plan = targetPlan(workCalendar(user, await api.list('public-holidays')), absences);
    const target = targetSeconds({ first: user.contracts[0].from, last: today }, plan);
    expect(target / 3_600).toBeGreaterThan(1_800);
    expect(Math.abs(sumSeconds(entries) - target) / 3_600).toBeLessThan(13);
    expect(new Set(absences.map(({ status }) => status)).size).toBe(4);
    const receipts = await api.list('receipts');
    expect(new Set(receipts.map(({ state }) => state))).toEqual(new Set(['pending_web', 'submitted']));
    expect((await api.download(`/receipts/${receipts[0].id}/image?size=thumb`)).status).toBe(200);

    const empty = await as('empty');
    expect(empty.user).toMatchObject({ contracts: [], weeklyTargetHours: 40, holidayEntitlementDays: 25 });
    for (const resource of ['time-entries', 'presence', 'absences', 'receipts', 'messages', 'todos']) {
      expect(await empty.api.list(resource)).toEqual([]);
    }
    expect((await as('office')).user.role).toBe('office');
  },
);
