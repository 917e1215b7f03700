#!/usr/bin/env node
import { createRequire } from 'node:module';

import { program } from 'commander';

const { description, version } = createRequire(import.meta.url)('../package.json');

const SETTINGS = `
Settings, from the environment:
  PORT          port to listen on (default: 3000)
  HOST          address to listen on (default: 127.0.0.1)
  DATA_DIR      folder for the database, photos and exports (default: ./data)
  DATABASE_URL  PostgreSQL to use in place of SQLite
  TRUST_PROXY   number of proxies in front, or their addresses (default: off)
  NEW_TEAMS     off refuses new teams; joining by code still works (default: on)`;

/** Each command loads only the code that it runs. */
const run = (file, name) => async (argument) => {
  const { readConfig } = await import('../server/config.js');
  const command = await import(`../server/commands/${file}.js`);
  await command[name](readConfig(process.env), argument);
};

program
  .name('team-attendance')
  .description(`${description}\nWith no command, runs the server.`)
  .version(version)
  .addHelpText('after', SETTINGS)
  .showHelpAfterError('See team-attendance --help.')
  .action(run('serve', 'serve'));

program
  .command('backup <folder>')
  .description('copy the database and photos to an empty folder; the server may be running')
  .action(run('backup', 'backUp'));

program
  .command('copy-to-postgres')
  .description('copy the SQLite database in DATA_DIR to the empty one at DATABASE_URL')
  .action(run('copyToPostgres', 'copyToPostgres'));

program
  .command('rebuild-days')
  .description('work out every stored day again from its punches; the server may be running')
  .action(run('rebuildDays', 'rebuildDays'));

program
  .command('reset-password <email>')
  .description('print a new password for an account, and end its sign-ins')
  .action(run('newPassword', 'giveNewPassword'));

try {
  await program.parseAsync();
} catch (error) {
  const { inEnglish } = await import('../server/words/index.js');
  // Errors with a code come from the settings or the system. Any other is a bug, and needs its stack.
  console.error(`error: ${error.code ? inEnglish(error) || error.code : error.stack}`);
  process.exit(1);
}
