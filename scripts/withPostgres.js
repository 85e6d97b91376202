// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL server.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres.js';

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres({ fsync: 'off' });
// Ctrl-C ends the command, and this process lives on to stop the server.
process.on('SIGINT', () => {});
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
process.exitCode = spawnSync(command, args, { stdio: 'inherit', env }).status ?? 1;
await postgres.stop();
