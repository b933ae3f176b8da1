import { installIfMissing, runTool } from './shell.mjs';

installIfMissing();
runTool('vitest/vitest.mjs', ['run']);
runTool('jest/bin/jest.js', []);
