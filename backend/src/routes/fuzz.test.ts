import fc from 'fast-check';
import { FAULTS } from '../../../domain';
import { sampleRequests } from '../../testing/samples';
import { refusal, setScene } from '../../testing/scene';
import { describeApi } from './openApi';
import { ROUTES } from './index';

const scene = setScene();
const RUNS = Number(process.env.FUZZ_RUNS ?? 40);

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '__proto__',
  'constructor',
  "'; --",
  '%',
  'x'.repeat(300),
  'a@b\0',
  'UTC',
  'Mars/Base',
];
const ODD_TIMES = [
  '2027-02-30',
  '0000-01-01',
  '1900-01-01',
  '2999-12-31',
  '00:00',
  '24:00',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59.999-23:59',
];
const ODD_NUMBERS = [0, -1, 0.5, 1900, 2999, 86_401, 2 ** 53 - 1, -(2 ** 53) + 1, 1e308];
const value = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(...ODD_TEXTS, ...ODD_TIMES, ...ODD_NUMBERS, null, true, false, undefined, [], {}),
  },
  fc.jsonValue({ maxDepth: 2 }),
);

function fieldsOf(route) {
  const [operation] = Object.values(Object.values(describeApi([route]).paths)[0]);
  const body = operation.requestBody?.content['application/json']?.schema.properties ?? {};
  return [...Object.keys(body), ...Object.keys(route.query?.shape ?? {}), '__proto__', 'other'];
}

test.each(ROUTES.map((route) => [`${route.method} ${route.path}`, route]))(
  '%s answers bad input with a refusal or its documented shape',
  async (_, route) => {
    const sample = (await sampleRequests(scene))(route);
    const changes = fc.array(fc.tuple(fc.constantFrom(...fieldsOf(route)), value), { maxLength: 3 });
    const seldom = (arbitrary) => fc.oneof({ weight: 7, arbitrary: fc.constant(undefined) }, arbitrary);
    const text = (each) =>
      encodeURIComponent((typeof each === 'string' ? each : String(JSON.stringify(each))).toWellFormed());

    async function check(pairs, wholeBody, id) {
      const path = id === undefined ? sample.path : route.path.replace(':id', id);
      const query = route.method === 'get' ? `?${pairs.map(([name, each]) => `${name}=${text(each)}`).join('&')}` : '';
      const body =
        sample.body && Buffer.from(wholeBody ?? JSON.stringify({ ...sample.body, ...Object.fromEntries(pairs) }));
      const reply = await scene.office.request(route.method, path + query, body, {
        'Content-Type': 'application/json',
      });
      if (reply.status !== 200) {
        expect(reply.status).toBeLessThan(500);
        expect(FAULTS[reply.body.code][0]).toBe(reply.status);
      } else if (route.reply !== 'image') {
        expect(route.reply.parse(reply.body)).toEqual(reply.body);
      }
    }
    const bodies = fc.oneof(fc.json(), fc.string(), fc.constant('['.repeat(100_000)));
    const ids = fc.oneof(value.map(text), fc.constantFrom('%', '%E0%A4%A'));
    await fc.assert(fc.asyncProperty(changes, seldom(bodies), seldom(ids), check), { seed: 1, numRuns: RUNS });
  },
  600_000,
);

test('a body that is not JSON is refused by name', async () => {
  const post = (text, type) => scene.api.request('post', '/todos', Buffer.from(text), { 'Content-Type': type });
  expect(await post('{"id":', 'application/json')).toMatchObject(refusal(400, 'malformed'));
  expect(await post('id=a', 'application/x-www-form-urlencoded')).toMatchObject(refusal(415, 'unsupported_type'));
  expect(await post('{"id":"a"}', 'application/json')).toMatchObject(refusal(400, 'malformed', 'title'));
  expect((await post('\ufeff{"id":"a","title":"b"}', 'application/json; charset=UTF-8')).status).toBe(200);
});

test.each([
  '',
  '--b\r\n',
  '--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\ncut off',
  '--b\r\n\0\r\n\r\n--b--',
])('the broken form %j is refused', async (form) => {
  const { id } = await scene.api.must('post', '/receipts', { id: scene.workspace.id, currency: 'EUR' });
  const reply = await scene.api.request('post', `/receipts/${id}/image`, Buffer.from(form), {
    'Content-Type': 'multipart/form-data; boundary=b',
  });
  expect(reply).toMatchObject(refusal(400, 'malformed', 'image'));
});
