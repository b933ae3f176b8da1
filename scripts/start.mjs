import { installIfMissing } from './shell.mjs';

installIfMissing();
await import('./build.mjs');
// The server runs in this process, so its signals and exit code need no forwarding.
process.argv.splice(2, 0, 'serve', '--demo');
await import(new URL('../dist/tth.mjs', import.meta.url));
