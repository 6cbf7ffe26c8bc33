import { program } from 'commander';
import { version } from '../package.json';
import { databasePath, SETTINGS_HELP } from './commands/settings';
import { Fault } from './Fault';

// The databases hold password hashes and a shop's books, so only their owner may read them.
process.umask(0o077);

program
  .name('store-companion')
  .description("Serves a shop's totals, invoices, payments and expenses to the Store Companion app.")
  .version(version)
  .addHelpText('afterAll', SETTINGS_HELP);

// Each command loads its own code, so that an import does not wait for the web server's.
program
  .command('import')
  .description('import store files, in order; safe while the server runs')
  .argument('<file...>', 'JSON store files')
  .action(async (paths: string[]) =>
    (await import('./commands/importFiles')).importFiles(databasePath(), paths),
  );

program
  .command('serve')
  .description('serve the API and the browser build')
  .action(async () => (await import('./commands/serve')).serve(databasePath()));

program
  .command('demo')
  .description('serve sample stores from a temporary database')
  .action(async () => (await import('./commands/demo')).demo());

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Fault ? error.message : error);
  process.exitCode = 1;
});
