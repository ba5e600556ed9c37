#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { description, name, version } from '../../../package.json';
import { serve } from './commands/serve';
import { OperatorError } from './operator-error';
import { readSettings } from './settings';

program.name(name).description(description).version(version);

program
  .command('serve', { isDefault: true })
  .description('serve the API, the public page and the browser app')
  .action(() => serve(readSettings(process.env), fileURLToPath(new URL('../app', import.meta.url))));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
