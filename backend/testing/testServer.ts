import { randomUUID } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { createApp, type AppOptions } from '../src/createApp';
import { openBackend, type Storage } from '../src/config/backend';
import { listen } from '../src/listen';
import { addPerson, preparePerson } from '../src/services/office/people';
import { addWorkspace } from '../src/services/workspaces';
import { createClient, signIn, type TestUser } from './client';
import { freshStorage } from './database';

export { createClient, signIn, type Client, type TestUser } from './client';

export const TEST_PASSWORD = 'test-password';

export const newId = () => randomUUID();

export interface TestServerOptions extends AppOptions {
  /** The server's clock, in milliseconds. Access tokens last 15 minutes of it. */
  now?: () => number;
  port?: number;
  /** A database to share or keep. Without one, the server gets its own and drops it on `close`. */
  storage?: Storage;
  /** Puts a test's own handler in front of the server, to lose, delay or refuse requests. */
  intercept?: (app: RequestListener) => RequestListener;
}

/** What a test does as a workspace's office, all through the API. */
export function manageWorkspace(url: string, office: TestUser) {
  const { workspaceId } = office.credentials;
  let people = 0;
  return {
    id: workspaceId,
    office,
    /** A signed-in employee with 40 hours and 25 days. `fields` are those of `POST /office/users`. */
    async addUser(fields = {}) {
      people += 1;
      const person = {
        email: `person${people}@test.example`,
        name: `Test Person ${people}`,
        password: TEST_PASSWORD,
        ...fields,
      };
      await office.api.must('post', '/office/users', person);
      return signIn(url, { workspaceId, email: person.email, password: person.password });
    },
    /** A project with one task. `work` can be spread into a time entry. */
    async addProject(
      name = 'Test Project',
      taskName = 'Test Task',
      { customerName = 'Test Customer', billable = true } = {},
    ) {
      const project = await office.api.must('post', '/office/projects', { name, customerName });
      const task = await office.api.must('post', '/office/tasks', { projectId: project.id, name: taskName, billable });
      return { project, task, work: { projectId: project.id as string, taskId: task.id as string } };
    },
  };
}

export type TestWorkspace = ReturnType<typeof manageWorkspace>;

/** The real server, in this process, on a free loopback port. */
export async function startTestServer({
  now,
  port = 0,
  storage,
  intercept = (app) => app,
  ...options
}: TestServerOptions = {}) {
  const database = storage ? { storage, drop: async () => {} } : await freshStorage();
  const backend = await openBackend(database.storage, { now, bcryptRounds: 4 });
  const app = createApp(backend, options);
  const server = await listen(app, port, '127.0.0.1', intercept(app));
  const { url } = server;
  return {
    url,
    backend,
    /** A client that is not signed in. */
    api: createClient(url),
    async createWorkspace(id = `ws-${newId().slice(0, 8)}`): Promise<TestWorkspace> {
      const credentials = { workspaceId: id, email: 'office@test.example', password: TEST_PASSWORD };
      const person = await preparePerson(backend, { ...credentials, name: 'Test Office', role: 'office' });
      await backend.write(async (tx) => addPerson(tx, await addWorkspace(tx, { id, name: 'Test Company' }), person));
      return manageWorkspace(url, await signIn(url, credentials));
    },
    async close() {
      await server.close(0);
      await backend.db.destroy();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
