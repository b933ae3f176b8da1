import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';
import { freshStorage } from './database';
import { manageWorkspace, signIn, TEST_PASSWORD } from './testServer';

/** Runs `tth` as its users do, bundled and in processes of its own. Each test gets an empty database. */
export function setUpCommand() {
  // Each test starts several processes, which is slow on a busy machine.
  vi.setConfig({ testTimeout: 240_000 });
  let folder = '';
  let database;
  const children = [];

  beforeAll(async () => {
    // Within the project, so that the bundle finds its packages.
    mkdirSync('tmp', { recursive: true });
    folder = mkdtempSync(resolve('tmp/command-'));
    const outfile = join(folder, 'tth.mjs');
    await build({
      entryPoints: ['backend/server.ts'],
      outfile,
      bundle: true,
      platform: 'node',
      format: 'esm',
      packages: 'external',
    });
  });
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  beforeEach(async () => {
    tth.data = mkdtempSync(join(folder, 'data-'));
    database = await freshStorage(join(tth.data, 'tth.sqlite'));
    tth.storage = database.storage;
  });
  afterEach(async () => {
    await Promise.all(children.splice(0).map(({ stop }) => stop('SIGKILL')));
    await database.drop();
  });

  function start(args: string[], env = {}) {
    const child = spawn(process.execPath, [join(folder, 'tth.mjs'), ...args], {
      env: { ...process.env, TTH_PASSWORD: TEST_PASSWORD, DATABASE_URL: database.storage.postgresUrl ?? '', ...env },
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    const ended = once(child, 'close').then(([code]) => ({ code, output }));
    const stop = (signal: NodeJS.Signals) => (child.kill(signal), ended);
    children.push({ stop });
    return { child, ended, stop, output: () => output };
  }

  const tth = {
    data: '',
    storage: undefined,
    run: (args: string[], env = {}) => start(args.includes('--data') ? args : [...args, '--data', tth.data], env).ended,
    async serve(args: string[] = [], env = {}) {
      const server = start(['serve', '--port', '0', '--data', tth.data, ...args], env);
      await Promise.race([once(server.child.stdout, 'data'), server.ended]);
      const url = /Listening on (\S+)/.exec(server.output())?.[1];
      if (!url) throw new Error(`The server did not start: ${server.output()}`);
      return { ...server, url };
    },
    credentials: { workspaceId: 'acme', email: 'office@test.example', password: TEST_PASSWORD },
    createWorkspace: (env = {}) =>
      tth.run(['workspace', 'create', 'acme', '--name', 'Test Company', '--email', tth.credentials.email], env),
    /** A running server with a workspace, whose office is signed in. */
    async serveWorkspace(env = {}) {
      await tth.createWorkspace();
      const server = await tth.serve([], env);
      const workspace = manageWorkspace(server.url, await signIn(server.url, tth.credentials));
      return { server, workspace, user: workspace.office, api: workspace.office.api };
    },
  };
  return tth;
}
