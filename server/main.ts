import { type Command, Option, program } from 'commander';
import { version } from '../package.json';
import { databasePath, SETTINGS_HELP } from './commands/settings';
import { explain } from './Fault';

// The databases hold password hashes and a shop's books, so only their owner may read them.
process.umask(0o077);

program
  .name('store-companion')
  .description("Serves a shop's totals, invoices, payments and expenses to the Store Companion app.")
  .version(version)
  .addHelpText('afterAll', SETTINGS_HELP);

// Each command loads its own code, so that an import does not wait for the web server's.
const stores = () => import('./commands/stores');
const users = () => import('./commands/users');

program
  .command('serve')
  .description('serve the API and the browser build')
  .action(async () => (await import('./commands/serve')).serve(databasePath()));

program
  .command('demo')
  .description('serve sample stores from a temporary database')
  .action(async () => (await import('./commands/demo')).demo());

program
  .command('import')
  .description('import store files, CSV exports and folders of them, in order; safe while the server runs')
  .argument('[path...]', '.csv and .tsv files, JSON store files, or folders')
  .option('--store <tin>', 'the store that the files are for; CSV needs it')
  .option('--dry-run', 'print the report, and keep and move nothing')
  .option('--force', 'apply an older export, a reused number, or a removal of most records')
  .option('--encoding <name>', "the files' encoding, such as windows-1256, where it is not UTF-8")
  .option(
    '--column <name=header>',
    "CSV: your back office's header for one of our columns; repeat it for each",
    (pair: string, pairs: string[] = []) => [...pairs, pair],
  )
  .addOption(
    new Option('--dates <order>', 'CSV: how to read 03/04/2026').choices(['day-first', 'month-first']),
  )
  .addOption(new Option('--decimal <mark>', 'CSV: the mark before the decimals').choices(['point', 'comma']))
  .option('--paid-in-full', 'CSV: every sale was paid on the spot')
  .option('--complete <from..to>', 'CSV: the files hold all of these days, so remove what they lack')
  .action(async (paths, options) => (await import('./commands/importPaths')).importPaths(paths, options));

const store = program.command('store').description('add, change, list, suspend and resume stores');
const forStore = (parent: Command, name: string, description: string): Command =>
  parent.command(name).description(description).argument('[tin]', "the store's four-digit TIN");
const withSettings = (command: Command): Command =>
  command
    .option('--name <name>', "the store's name")
    .option('--currency <code>', 'such as USD')
    .option('--time-zone <zone>', 'such as Asia/Riyadh')
    .option('--week-starts-on <day>', '0 (Sunday) to 6; a new store gets 1')
    .option('--access-level <list>', 'the most that its users may see; a new store gets all')
    .addOption(new Option('--mobile-access <state>', 'a new store has it on').choices(['on', 'off']));

withSettings(forStore(store, 'add', 'add a store')).action(async (tin, options) =>
  (await stores()).addStore(tin, options),
);
withSettings(forStore(store, 'set', "change a store's settings")).action(async (tin, options) =>
  (await stores()).setStore(tin, options),
);
store
  .command('list')
  .description('list the stores, their counts and how current they are')
  .action(async () => (await stores()).listStores());
forStore(store, 'suspend', 'shut everyone out, whatever later imports say').action(async (tin) =>
  (await stores()).suspendStore(tin, true),
);
forStore(store, 'resume', 'end a suspension').action(async (tin) =>
  (await stores()).suspendStore(tin, false),
);

const user = program.command('user').description('add, change, remove, list, suspend and resume users');
const forUser = (name: string, description: string): Command =>
  forStore(user, name, description).argument('[email]', "the user's email");
const withAccount = (command: Command): Command =>
  command
    .option('--role <role>', 'a label, such as owner or manager')
    .option(
      '--permissions <list>',
      'all, none, or some of view_invoices,view_payments,view_expenses,view_costs',
    )
    .option('--password-stdin', 'read the password from standard input');

withAccount(forUser('add', 'add a user')).action(async (tin, email, options) =>
  (await users()).addUser(tin, email, options),
);
withAccount(forUser('set', 'change a user; with no option, ask for a new password')).action(
  async (tin, email, options) => (await users()).setUser(tin, email, options),
);
forUser('remove', 'remove a user').action(async (tin, email) => (await users()).removeUser(tin, email));
forStore(user, 'list', "list a store's users").action(async (tin) => (await users()).listUsers(tin));
forUser('suspend', 'shut an email out, whatever later imports say').action(async (tin, email) =>
  (await users()).suspendUser(tin, email, true),
);
forUser('resume', 'end a suspension').action(async (tin, email) =>
  (await users()).suspendUser(tin, email, false),
);

program
  .command('backup')
  .description('write a private copy of the database; safe while the server runs')
  .argument('[file]', 'where to write it; an existing file is never replaced')
  .action(async (file) => (await import('./commands/backup')).backup(file));

program.parseAsync().catch((error: unknown) => {
  console.error(explain(error) ?? error);
  process.exitCode = 1;
});
