// Builds dist/tth.mjs and dist/app. Progress goes to stderr, since `npm pack` prints its result on stdout.
import { createHash } from 'node:crypto';
import {
  chmodSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { build } from 'esbuild';
import { copyRecognitionEngine } from './recognitionEngine.mjs';
import { runTool } from './shell.mjs';

const HASHES = 'node_modules/.cache/tth';
const SHARED_INPUTS = ['domain', 'scripts', 'package.json', 'package-lock.json'];
const isTest = (path) => /\.test\.tsx?$|\/(testing|fixtures)\//.test(path);

function filesIn(path) {
  if (!existsSync(path)) return [];
  return statSync(path).isFile() ? [path] : readdirSync(path).flatMap((name) => filesIn(`${path}/${name}`));
}

function hashOf(inputs) {
  const hash = createHash('sha256');
  const paths = [...SHARED_INPUTS, ...inputs].flatMap(filesIn).filter((path) => !isTest(path));
  for (const path of paths.sort()) hash.update(`${path}\0`).update(readFileSync(path));
  return hash.digest('hex').slice(0, 16);
}

async function buildIfChanged({ name, output, inputs, make }) {
  const hash = hashOf(inputs);
  const hashFile = `${HASHES}/${name}`;
  if (existsSync(output) && existsSync(hashFile) && readFileSync(hashFile, 'utf8') === hash) return;
  console.error(`Building the ${name}…`);
  rmSync(hashFile, { force: true });
  await make(output, hash);
  mkdirSync(HASHES, { recursive: true });
  writeFileSync(hashFile, hash);
}

async function makeServer(outfile) {
  await build({
    entryPoints: ['backend/server.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  });
  chmodSync(outfile, 0o755);
}

async function makeApp(output, hash) {
  // Built beside the old one, which a running server keeps serving until the swap.
  const next = `${output}-next`;
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', NODE_ENV: 'production' };
  runTool('expo/bin/cli', ['export', '--platform', 'web', '--output-dir', next], { quiet: true, env });
  copyRecognitionEngine(`${next}/ocr`);
  const files = ['index.html', '_expo', 'assets']
    .flatMap((part) => filesIn(`${next}/${part}`))
    .map((path) => path.slice(next.length + 1));
  const define = { BUILD: JSON.stringify({ hash, files }) };
  await build({ entryPoints: ['scripts/serviceWorker.js'], outfile: `${next}/service-worker.js`, define });
  rmSync(output, { recursive: true, force: true });
  renameSync(next, output);
}

await buildIfChanged({ name: 'server', output: 'dist/tth.mjs', inputs: ['backend', 'app/theme'], make: makeServer });
await buildIfChanged({
  name: 'app',
  output: 'dist/app',
  inputs: [
    'app',
    'assets',
    'public',
    'index.ts',
    'app.config.ts',
    'babel.config.js',
    'metro.config.js',
    'tailwind.config.js',
  ],
  make: makeApp,
});
