import {randomBytes} from 'node:crypto';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {findFreePort, ProcessGroup} from '../support/processes';

const LOG_DIRECTORY = path.resolve(__dirname, '../../test-results/logs');

/** Starts coturn on loopback and makes the server relay through it. Returns the teardown. */
export default async function startTurnServer() {
  const port = await findFreePort();
  const secret = randomBytes(16).toString('hex');
  mkdirSync(LOG_DIRECTORY, {recursive: true});
  const processes = new ProcessGroup(
    {cwd: LOG_DIRECTORY, env: process.env},
    LOG_DIRECTORY,
  );
  processes.startCommand('coturn', [
    'turnserver',
    '-n',
    '--listening-ip=127.0.0.1',
    '--relay-ip=127.0.0.1',
    `--listening-port=${port}`,
    '--allow-loopback-peers',
    '--use-auth-secret',
    `--static-auth-secret=${secret}`,
    '--realm=nabij.test',
    '--no-tls',
    '--no-dtls',
    '--no-cli',
    '--log-file=stdout',
    `--pidfile=${path.join(LOG_DIRECTORY, 'coturn.pid')}`,
    `--userdb=${path.join(LOG_DIRECTORY, 'coturn.sqlite')}`,
  ]);
  Object.assign(process.env, {
    TURN_URLS: `turn:127.0.0.1:${port}`,
    TURN_SECRET: secret,
    TURN_RELAY_ONLY: 'true',
  });
  return () => processes.stopAll();
}
