import {
  newId,
  startTestServer,
  type Client,
  type TestServer,
  type TestServerOptions,
  type TestUser,
  type TestWorkspace,
} from './testServer';

interface Scene {
  now: number;
  server: TestServer;
  workspace: TestWorkspace;
  user: TestUser;
  work: { projectId: string; taskId: string };
  api: Client;
  office: Client;
  entry(fields?: object): { id: string };
}

/** Friday 5 March 2027 at a time of day in UTC. */
export const at = (time: string, date = '2027-03-05') => new Date(`${date}T${time}Z`).toISOString();

/** A server for one test file, whose clock the tests set, and for each test a new workspace with one employee. */
export function setScene(options: TestServerOptions = {}) {
  const scene = { now: 0 } as Scene;
  beforeAll(async () => {
    scene.server = await startTestServer({ now: () => scene.now, ...options });
  });
  afterAll(() => scene.server.close());
  beforeEach(async () => {
    scene.now = Date.parse(at('20:00'));
    scene.workspace = await scene.server.createWorkspace();
    scene.user = await scene.workspace.addUser();
    scene.work = (await scene.workspace.addProject()).work;
    scene.api = scene.user.api;
    scene.office = scene.workspace.office.api;
  });
  scene.entry = (fields = {}) => ({ id: newId(), ...scene.work, date: '2027-03-05', seconds: 3_600, ...fields });
  return scene;
}

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

/** How often each status was answered. */
export function tally(replies: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const refusal = (status: number, code: string, field?: string) => ({
  status,
  body: { code, ...(field && { field }) },
});
