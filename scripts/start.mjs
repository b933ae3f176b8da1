import { installIfMissing } from './shell.mjs';

installIfMissing();
await import('./build.mjs');
// The server runs in this process, so that stopping `npm start` stops it.
process.argv.splice(2, 0, 'serve', '--demo');
await import(new URL('../dist/tth.mjs', import.meta.url));
