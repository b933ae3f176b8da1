import { installIfMissing } from './shell.mjs';

installIfMissing();
await import('./build.mjs');
// The demo's password is public, so it stays out of the folder that `tth` uses by default.
process.argv.splice(2, 0, 'serve', '--demo', '--data', 'data/demo');
// The server runs in this process, so its signals and exit code need no forwarding.
await import(new URL('../dist/tth.mjs', import.meta.url));
