// The server's side of `company.ts`. Jest's phone presets cannot load the backend, so it has a process of its own.
import { resolve } from 'node:path';
import { startTestServer } from '../../backend/testing/testServer';

async function serve() {
  let clockOffset = Number(process.argv[2]);
  const server = await startTestServer({ now: () => Date.now() + clockOffset, webRoot: resolve('dist/app') });
  const workspace = await server.createWorkspace();
  const calls = {
    describe: () => ({ url: server.url, office: workspace.office.credentials }),
    hire: async (fields) => (await workspace.addUser(fields)).credentials,
    addProject: workspace.addProject,
    setClockOffset: (offset) => (clockOffset = offset),
  };
  process.on('message', async ({ id, name, args }) => {
    try {
      process.send({ id, result: await calls[name](...args) });
    } catch (error) {
      process.send({ id, error: error.message });
    }
  });
}

process.on('disconnect', () => process.exit());
void serve();
