#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { InvalidArgumentError, Option, program } from 'commander';
import { version } from '../package.json';
import { createWorkspace, resetPassword } from './src/commands/accounts';
import { backUp } from './src/commands/backup';
import { serve } from './src/commands/serve';

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError('Expected 0 to 65535.');
  return Number(text);
}

const dataOption = new Option('--data <dir>', 'folder of the SQLite database; unused when DATABASE_URL is set').default(
  'data',
);
const PASSWORD_HELP = '\nThe password is asked for, or taken from TTH_PASSWORD.';

program.name('tth').description('The Time Tracking Holiday server').version(version).showHelpAfterError();

program
  .command('serve')
  .description('serve the API, the app under /app/ and the office pages under /web/')
  .option('--port <n>', 'port; 0 takes a free one', parsePort, 3000)
  .option('--host <h>', 'address to listen on; 0.0.0.0 lets other machines in', '127.0.0.1')
  .addOption(dataOption)
  .option('--demo', 'create the demo workspace, unless the database holds a real one')
  .addOption(
    new Option('--web-root <dir>', "folder of the app's browser build").default(
      fileURLToPath(new URL('app', import.meta.url)),
      'the one installed',
    ),
  )
  .action(serve);

program
  .command('workspace')
  .description('manage workspaces')
  .command('create')
  .description('create a workspace and its first office user')
  .argument('<id>', 'the workspace ID that people sign in with')
  .requiredOption('--name <name>', "the company's name")
  .requiredOption('--email <email>', "the office user's e-mail address")
  .addOption(dataOption)
  .addHelpText('after', PASSWORD_HELP)
  .action(createWorkspace);

program
  .command('password')
  .description('manage passwords')
  .command('reset')
  .description("set a person's password and end their sign-ins")
  .argument('<workspace>', 'the workspace ID')
  .argument('<email>', "the person's e-mail address")
  .addOption(dataOption)
  .addHelpText('after', PASSWORD_HELP)
  .action(resetPassword);

program
  .command('backup')
  .description('copy the SQLite database, images included, also while the server runs')
  .argument('<file>', 'the new file to write')
  .addOption(dataOption)
  .action(backUp);

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a host with several addresses has a code but no message.
  console.error(`error: ${error.message || error.code}`);
  process.exitCode = 1;
});
