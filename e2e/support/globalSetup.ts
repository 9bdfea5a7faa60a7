import {randomBytes} from 'node:crypto';
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {findFreePort, ProcessGroup} from './processes';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const LOG_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test-results/logs');
const PYTHON = ['poetry', '-C', 'server', 'run', 'python'];
const VITE = ['node_modules/.bin/vite', '--config', 'dev/vite.config.mts'];

/** A new database name on the server that DATABASE_URL points to. */
function buildScratchDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://127.0.0.1');
  url.pathname = `nabij_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** Starts the server, a worker and the built preview on scratch data. Returns the teardown. */
export default async function startStack() {
  const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'nabij-e2e-'));
  const outputArguments = ['--outDir', path.join(scratchDirectory, 'preview')];
  const serverPort = String(await findFreePort());
  const env = {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: buildScratchDatabaseUrl(),
    MEDIA_ROOT: path.join(scratchDirectory, 'media'),
    PORT: serverPort,
    SERVER_PORT: serverPort,
    WEB_CONCURRENCY: '1',
    PYTHONUNBUFFERED: '1',
  };
  mkdirSync(LOG_DIRECTORY, {recursive: true});
  const processes = new ProcessGroup(
    {cwd: PROJECT_DIRECTORY, env},
    LOG_DIRECTORY,
  );

  async function startBackend() {
    await processes.runCommand('prepare-database', [
      ...PYTHON,
      'manage.py',
      'prepare_database',
    ]);
    processes.startCommand('worker', [
      ...PYTHON,
      '-m',
      'celery',
      '-A',
      'config',
      'worker',
      '--pool',
      'solo',
      '--beat',
      '--schedule',
      path.join(scratchDirectory, 'beat-schedule'),
    ]);
    await processes.startServer(
      'server',
      [...PYTHON, '-m', 'config.serve'],
      `http://127.0.0.1:${serverPort}/health/live`,
    );
  }

  async function startPreview() {
    await processes.runCommand('preview-build', [
      ...VITE,
      'build',
      ...outputArguments,
    ]);
    const port = String(await findFreePort());
    process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
    await processes.startServer(
      'preview',
      [
        ...VITE,
        'preview',
        ...outputArguments,
        '--host',
        '127.0.0.1',
        '--port',
        port,
      ],
      `${process.env.PREVIEW_URL}/preview/`,
    );
  }

  async function stopStack() {
    await processes.stopAll();
    rmSync(scratchDirectory, {recursive: true});
    await processes.runCommand('drop-database', [
      ...PYTHON,
      'manage.py',
      'drop_database',
    ]);
  }

  const results = await Promise.allSettled([startBackend(), startPreview()]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await stopStack().catch(console.error);
    throw failure.reason;
  }
  return stopStack;
}
