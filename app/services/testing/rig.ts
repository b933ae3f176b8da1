import { onTestFinished } from 'vitest';
import { startTestServer } from '../../../backend/testing/testServer';
import { perform, type Action } from '../actions';
import { overHttp, TestPhone } from './testPhone';

export const offline = () => Promise.reject(new Error('Offline'));

/** A real server, an employee and a project, under a clock that the test sets in Berlin winter time. */
export async function startRig() {
  let now = Date.parse('2027-03-01T08:00:00+01:00');
  const server = await startTestServer({ now: () => now });
  const workspace = await server.createWorkspace();
  const user = await workspace.addUser();
  const { project, work } = await workspace.addProject();
  const phones: TestPhone[] = [];
  onTestFinished(async () => {
    for (const phone of phones) phone.kill();
    await server.close();
  });
  return {
    server,
    workspace,
    user,
    project,
    work: { ...work, description: '', billable: true },
    at: (time: string, date = '2027-03-01') => void (now = Date.parse(`${date}T${time}:00+01:00`)),
    async phone(owner = user) {
      const phone = new TestPhone();
      phones.push(phone);
      phone.now = () => now;
      await phone.sessions.start();
      await phone.sessions.signIn(owner.credentials, server.url);
      await phone.session.flush();
      return phone;
    },
  };
}

/** Performs an action and waits for the sync that it starts. */
export async function act(phone: TestPhone, action: Action) {
  const { writes } = await perform(phone.session, action);
  await phone.session.flush();
  return writes.at(-1).record;
}

export async function reconnect(phone: TestPhone) {
  phone.network = overHttp;
  await phone.session.flush();
}

export async function shown(phone: TestPhone, resource, shelves?: string[]) {
  await phone.session.store.load(resource, shelves ?? 'every');
  return phone.session.store.view(resource).read(shelves ?? 'every');
}

export const stateOf = (phone: TestPhone) => phone.session.store.state.getState();
