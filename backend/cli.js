#!/usr/bin/env node
import { Command } from 'commander';
import { Refusal } from './src/refusal.js';

/** Loads a command's file only when it runs, so that help and typing mistakes answer at once. */
const run =
  (file, name) =>
  async (...args) =>
    (await import(`./src/commands/${file}.js`))[name](...args);

const COOP = ['--coop <name>', 'the co-op’s name or id; not needed when there is only one'];
const AREA = [
  '--area <file-or-name>',
  'where it picks riders up: a GeoJSON or KML file, or the name of a boundary on the map',
];
const MAP = ['--map <file>', 'an OpenStreetMap extract (.osm.pbf) that includes the area'];
const REACH = ['--reach <km>', 'how far past the area the map is kept; at first 80'];
const CONTACT = ['<contact>', 'the e-mail or phone number that they sign in with'];
const NAME = ['--name <name>', 'what riders see'];
/** Options of both `coop create` and `coop set`. Each is a field of `changeableDetails`. */
const DETAILS = [
  ['--contact <text>', 'how riders reach the co-op; shown on trips and receipts'],
  ['--legal-line <text>', 'the registered name, address and tax number, for receipts'],
  ['--tax-percent <rate>', 'the tax that fares include, such as 8.1, for receipts'],
  ['--taxi-lanes [yes|no]', 'whether its cars may use taxi and bus lanes; at first no'],
  ['--no-taxi-lanes', 'the same as --taxi-lanes no'],
];

const program = new Command('coop-rideshare')
  .description('The ride service that a drivers’ co-operative runs for itself.')
  .showHelpAfterError('Add --help to see the options.')
  .addHelpText('after', '\nSettings come from the environment, or from a .env file here.');

program
  .command('demo')
  .description('try it all in a demo town, with scripted drivers and riders')
  .option('--port <number>', 'the port to listen on, in place of PORT or 3000')
  .option('--memory', 'keep the database in memory, and so start afresh')
  .option('--no-drivers', 'leave out the scripted people, the simulated GPS and Skip ahead')
  .option('--lan', 'let phones on this network connect')
  .option('--map <file>', 'with --area, run in your own town: its OpenStreetMap extract')
  .option(...AREA)
  .option(...REACH)
  .action(run('demo', 'demo'));
program.command('serve').description('run the real service').action(run('serve', 'serve'));

const coop = program.command('coop').description('found co-ops and keep them up to date');
const create = coop
  .command('create')
  .description('found a co-op with its map and first admin, all or nothing')
  .requiredOption(...NAME)
  .requiredOption(...AREA)
  .requiredOption(...MAP)
  .option(...REACH)
  .requiredOption('--country <code>', 'such as LI')
  .requiredOption('--currency <code>', 'such as CHF')
  .requiredOption('--timezone <zone>', 'such as Europe/Vaduz')
  .requiredOption('--admin <contact>', 'the first admin’s e-mail or phone number')
  .requiredOption('--base-fare <amount>', 'such as 2.50')
  .requiredOption('--per-km <amount>', 'such as 1.20')
  .requiredOption('--per-min <amount>', 'such as 0.15')
  .requiredOption('--min-fare <amount>', 'such as 5')
  .requiredOption('--cancel-fee <amount>', 'such as 3')
  .action(run('coop', 'create'));
const set = coop
  .command('set')
  .description('change a co-op’s details; those left out stay as they are')
  .option(...COOP)
  .option(...NAME)
  .action(run('coop', 'set'));
for (const command of [create, set]) DETAILS.forEach((option) => command.option(...option));
coop.command('list').description('show each co-op and its admins').action(run('coop', 'list'));
coop
  .command('set-area')
  .description('replace a co-op’s area; with --map, also import the map around it')
  .option(...COOP)
  .requiredOption(...AREA)
  .option(...MAP)
  .option(...REACH)
  .action(run('coop', 'setArea'));
coop
  .command('set-map')
  .description('replace a co-op’s map, or mend a damaged one')
  .option(...COOP)
  .requiredOption(...MAP)
  .option(...REACH)
  .action(run('coop', 'setMap'));

const admin = program.command('admin').description('appoint and remove admins');
admin
  .command('add')
  .description('make someone an admin of a co-op')
  .argument(...CONTACT)
  .option(...COOP)
  .action(run('admin', 'add'));
admin
  .command('remove')
  .description('take an admin’s rights away; their account stays')
  .argument(...CONTACT)
  .action(run('admin', 'remove'));

program
  .command('driver')
  .description('decide on members')
  .command('approve')
  .description('approve an applicant, stating that you checked their licence and experience')
  .argument(...CONTACT)
  .action(run('driver', 'approve'));

program
  .command('processor')
  .description('work with card processor modules')
  .command('check')
  .description('try a module against all that the ledger relies on; use a test account')
  .argument('<module>', 'its path')
  .requiredOption('--country <code>', 'such as LI')
  .requiredOption('--currency <code>', 'such as CHF')
  .option('--token <token>', 'a fresh token for a test card that pays; else the card page is used')
  .option('--declined-token <token>', 'a fresh token for a test card that is declined')
  .option('--bank-token <token>', 'a fresh token for a test card that needs a bank check')
  .option('--webhook-port <port>', 'a port of this machine to which webhooks are forwarded')
  .option('--coop-id <id>', 'the id that the module is given', 'trial')
  .action(run('processor', 'check'));

program.hook('preAction', async () => {
  (await import('./src/config/envFile.js')).loadEnvFile(process.env);
});
try {
  await program.parseAsync();
} catch (error) {
  // A folder that cannot be written or a full disk is the operator's to mend, and needs no trace.
  if (!(error instanceof Refusal) && !error.syscall) throw error;
  console.error(error.message);
  process.exit(1);
}
