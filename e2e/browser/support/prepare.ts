import { ensureChromium } from '../../../scripts/chromium.mjs';
import { run } from '../../../scripts/shell.mjs';

/** Runs once before the browser tests, so that they never see a stale build. */
export default async function prepare({ provide }) {
  run(process.execPath, ['scripts/build.mjs']);
  provide('chromiumPath', await ensureChromium());
}
