import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { offline, shown, stateOf } from '../../app/services/testing/rig';
import { TestPhone } from '../../app/services/testing/testPhone';
import { signIn, startTestServer } from '../../backend/testing/testServer';
import { FIXTURES, LATER, networkTo } from './fixture';

describe.each(readdirSync(FIXTURES))('what release %s stored', (release) => {
  const kept = JSON.parse(readFileSync(join(FIXTURES, release, 'phone.json'), 'utf8'));

  async function openServer() {
    const folder = mkdtempSync(join(tmpdir(), 'tth-release-'));
    cpSync(join(FIXTURES, release), folder, { recursive: true });
    const server = await startTestServer({ now: () => LATER, storage: { sqlitePath: join(folder, 'server.sqlite') } });
    onTestFinished(() => server.close().then(() => rmSync(folder, { recursive: true })));
    return { server, user: await signIn(server.url, kept.credentials) };
  }

  async function openPhone() {
    const phone = new TestPhone();
    onTestFinished(() => phone.kill());
    for (const [name, values] of Object.entries(phone.disk))
      for (const [key, value] of kept.disk[name]) values.set(key, value);
    for (const [path, bytes] of kept.images) phone.images.set(path, new Uint8Array(Buffer.from(bytes, 'base64')));
    Object.assign(phone, { network: offline, now: () => LATER });
    await phone.restart();
    return phone;
  }

  it('opens whole on the server', async () => {
    const { user } = await openServer();
    for (const [resource, records] of Object.entries(kept.onServer))
      expect(await user.api.list(resource)).toMatchObject(records);
    expect((await user.api.download('/receipts/uploaded/image')).headers['content-type']).toBe('image/jpeg');
  });

  it('opens whole on the phone, offline', async () => {
    const phone = await openPhone();
    for (const [resource, records] of Object.entries(kept.onPhone)) {
      expect((await shown(phone, resource)).sort((a, b) => a.id.localeCompare(b.id))).toMatchObject(records);
    }
    expect(stateOf(phone).conflicts).toMatchObject([{ other: { description: 'Edited on the web' } }]);
    expect(stateOf(phone).unsynced.flatMap(({ refusal }) => refusal?.code ?? [])).toEqual(['absence_overlap']);
  });

  it('sends what was unsent, under the old sign-in', async () => {
    const [{ server, user }, phone] = [await openServer(), await openPhone()];
    phone.network = networkTo(server.url);
    await phone.session.flush();
    expect(await user.api.list('presence')).toMatchObject([{ from: '08:00', to: '12:00' }]);
    expect(await user.api.list('time-entries')).toContainEqual(
      expect.objectContaining({ description: 'Unsent', seconds: 3_600 }),
    );
    expect((await user.api.list('receipts')).map(({ state }) => state)).toEqual(['pending_web', 'pending_web']);
  });
});
