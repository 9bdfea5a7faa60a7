/** Prepares the development database, then runs every development process until Ctrl-C. */
import {spawnSync} from 'node:child_process';
import {concurrently} from 'concurrently';

const SERVER_PORT = process.env.SERVER_PORT ?? '8000';

function runManagementCommand(name) {
  const {error, status} = spawnSync(
    'poetry',
    ['-C', 'server', 'run', 'python', 'manage.py', name],
    {stdio: 'inherit'},
  );
  if (error) {
    console.error(
      'Poetry was not found. Install it, then run: poetry -C server install',
    );
  }
  if (status !== 0) {
    process.exit(1);
  }
}

function buildServerCommand(name, command) {
  return {
    name,
    command: `poetry -C server run ${command}`,
    env: {
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      PORT: SERVER_PORT,
      WEB_CONCURRENCY: '1',
      PYTHONUNBUFFERED: '1',
    },
  };
}

runManagementCommand('prepare_database');
runManagementCommand('seed_demo');

const {result} = concurrently(
  [
    buildServerCommand('server', 'python -m config.serve'),
    buildServerCommand(
      'worker',
      'celery -A config worker --pool threads --concurrency 2',
    ),
    buildServerCommand(
      'beat',
      'celery -A config beat --schedule var/celerybeat-schedule',
    ),
    {name: 'metro', command: 'react-native start --no-interactive'},
    {name: 'preview', command: 'vite dev --config dev/vite.config.mts'},
  ],
  {killOthersOn: ['failure', 'success'], padPrefix: true, prefixColors: 'auto'},
);
result.catch(() => {
  process.exitCode = 1;
});
