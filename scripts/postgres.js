import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const exec = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Debian keeps the server's programs off the PATH. */
function postgresProgram(name) {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  return join(DEBIAN_VERSIONS, String(Math.max(...readdirSync(DEBIAN_VERSIONS))), 'bin', name);
}

/** PostgreSQL refuses to run as root. */
async function account() {
  if (process.getuid() !== 0) return {};
  const idOf = async (flag) => Number((await exec('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A throwaway PostgreSQL server on a free loopback port, as `{ url, restart, stop }`. */
export async function startPostgres(settings = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'coop-postgres-'));
  const owner = await account();
  if (owner.uid) await exec('chown', ['postgres', folder]);
  const data = join(folder, 'data');
  const runProgram = (name, ...args) =>
    exec(postgresProgram(name), ['-D', data, ...args], { ...owner, cwd: folder });
  const control = (...args) =>
    runProgram('pg_ctl', '--wait', '--log', join(folder, 'log'), ...args);

  const port = await freePort();
  const config = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 200,
    ...settings,
  };
  const options = Object.entries(config).map(([name, value]) => `-c ${name}=${value}`);
  await runProgram(
    'initdb',
    '--auth=trust',
    '--username=postgres',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );
  await control('-o', options.join(' '), 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** `mode` is pg_ctl's: "fast" is an orderly restart, "immediate" a crash. */
    restart: (mode = 'fast') => control('--mode', mode, 'restart'),
    async stop() {
      await control('--mode', 'immediate', 'stop');
      await rm(folder, { recursive: true });
    },
  };
}
