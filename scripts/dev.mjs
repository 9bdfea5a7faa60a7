/** Prepares the development database, then runs every development process until Ctrl-C. */
import {spawnSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import {concurrently} from 'concurrently';

const PYTHON = 'poetry -C server run python';
const SERVER_PORT = process.env.SERVER_PORT ?? '8000';

Object.assign(process.env, {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
});

function assertServerInstalled() {
  if (spawnSync(`${PYTHON} -c "import django"`, {shell: true}).status !== 0) {
    console.error(
      "Poetry or the server's packages are missing. Install Poetry, then run: poetry -C server install",
    );
    process.exit(1);
  }
}

function runManagementCommand(name) {
  const {status} = spawnSync(`${PYTHON} manage.py ${name}`, {
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

assertServerInstalled();
runManagementCommand('prepare_database');
runManagementCommand('seed_demo');
mkdirSync('server/var', {recursive: true});

const {result} = concurrently(
  [
    {
      name: 'server',
      command: `${PYTHON} -m config.serve`,
      env: {PORT: SERVER_PORT},
    },
    {
      name: 'worker',
      command: `${PYTHON} -m celery --quiet -A config worker --pool solo`,
    },
    {
      name: 'beat',
      command: `${PYTHON} -m celery --quiet -A config beat --schedule var/beat-schedule`,
    },
    {name: 'metro', command: 'react-native start --no-interactive'},
    {name: 'preview', command: 'vite --config dev/vite.config.mts'},
  ],
  {killOthersOn: ['failure', 'success'], padPrefix: true, prefixColors: 'auto'},
);
result.catch(() => {
  process.exitCode = 1;
});
