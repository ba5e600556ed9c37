#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { description, name, version } from '../../../package.json';
import { OperatorError } from './operator-error';
import { describeSettings, readSettings } from './settings';

// The database and its backups hold signatures, so only their owner may read them.
process.umask(0o077);

const settings = () => readSettings(process.env);

/** A part that the build puts beside this file. Run from source, the server does without it. */
function built(path: string) {
  const file = fileURLToPath(new URL(path, import.meta.url));
  return existsSync(file) ? file : undefined;
}
const builtParts = { webAppDir: built('../app'), tasksScript: built('heavy-work/tasks.js') };

program
  .name(name)
  .description(`${description}.\nWith no command, it serves the API, the public page and the browser app.`)
  .version(version)
  .addHelpText('after', `\nSettings, from the environment:\n${describeSettings()}`)
  .showHelpAfterError(`Run ${name} --help to see the commands.`)
  .action(async () => (await import('./commands/serve')).serve(settings(), builtParts));

program
  .command('reset-password <email>')
  .description("set a password, typed or piped in, and end the account's sessions")
  .action(async (email: string) =>
    (await import('./commands/reset-password')).resetPassword(settings(), email),
  );

program
  .command('backup <file>')
  .description('copy the SQLite database to a new file, even while it is served')
  .action(async (file: string) => (await import('./commands/backup')).backup(settings(), file));

program
  .command('restore <file>')
  .description('go back to a backup, keeping a copy of what it replaces')
  .action(async (file: string) => (await import('./commands/restore')).restore(settings(), file));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
