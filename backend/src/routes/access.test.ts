import { sampleRequests } from '../../testing/samples';
import { refusal, setScene } from '../../testing/scene';
import { ROUTES } from './index';

const scene = setScene();
const named = (routes) => routes.map((route) => [`${route.method} ${route.path}`, route]);
const OPEN = ['/auth/login', '/auth/refresh', '/auth/logout', '/health'];

test('every other route needs a sign-in', async () => {
  for (const { method, path } of ROUTES.filter((route) => !OPEN.includes(route.path))) {
    expect(await scene.server.api.request(method, path.replace(':id', 'any')), path).toMatchObject(
      refusal(401, 'unauthorized'),
    );
  }
});

test.each(named(ROUTES.filter(({ path }) => path.startsWith('/office'))))(
  '%s is for the office of its own workspace',
  async (_, route) => {
    const { path, body } = (await sampleRequests(scene))(route);
    const records = () =>
      scene.server.backend.db
        .selectFrom('records')
        .selectAll()
        .where('workspace_id', '=', scene.workspace.id)
        .orderBy('stored_at')
        .execute();
    const before = await records();
    expect(await scene.api.request(route.method, path, body)).toMatchObject(refusal(403, 'forbidden'));

    // A request that names one of our records is refused. Any other acts on the stranger's own workspace.
    const stranger = await (await scene.server.createWorkspace()).office.api.request(route.method, path, body);
    const ours = (value) => before.filter(({ id }) => JSON.stringify(value).includes(id));
    expect(ours([path, body]).length > 0 ? [404, 422] : [200]).toContain(stranger.status);
    expect(ours(stranger.body)).toEqual([]);
    expect(await records()).toEqual(before);

    expect((await scene.office.request(route.method, path, body)).status).toBe(200);
  },
);

test('an unknown route or method gets our JSON error', async () => {
  for (const [method, path] of [
    ['get', '/nothing'],
    ['delete', '/todos/a'],
    ['post', '/projects'],
  ]) {
    expect(await scene.api.request(method, path)).toMatchObject(refusal(404, 'not_found'));
  }
});
