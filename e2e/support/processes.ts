import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, openSync, readFileSync} from 'node:fs';
import {type AddressInfo, createServer} from 'node:net';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

const isRunning = (child: ChildProcess) =>
  child.exitCode === null && child.signalCode === null;

/** Child processes that share an environment. Each writes to `<logDirectory>/<name>.log`. */
export class ProcessGroup {
  private readonly children: ChildProcess[] = [];

  constructor(
    private readonly options: {cwd: string; env: NodeJS.ProcessEnv},
    private readonly logDirectory: string,
  ) {}

  /** Resolves when the command has exited with status 0. */
  async runCommand(name: string, command: string[]) {
    const [exitCode] = await once(this.startCommand(name, command), 'exit');
    if (exitCode !== 0) {
      throw this.buildError(name, `exited with status ${exitCode}`);
    }
  }

  /** Resolves when `readyUrl` answers with a success status. */
  async startServer(name: string, command: string[], readyUrl: string) {
    const child = this.startCommand(name, command);
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (isRunning(child) && Date.now() < deadline) {
      const response = await fetch(readyUrl).catch(() => null);
      if (response?.ok) {
        return;
      }
      await sleep(POLL_INTERVAL_MS);
    }
    throw this.buildError(name, `did not answer at ${readyUrl}`);
  }

  startCommand(name: string, [executable, ...args]: string[]) {
    const logFile = openSync(this.getLogPath(name), 'w');
    const child = spawn(executable, args, {
      ...this.options,
      stdio: ['ignore', logFile, logFile],
    });
    closeSync(logFile);
    this.children.push(child);
    return child;
  }

  async stopAll() {
    const runningChildren = this.children.filter(isRunning);
    runningChildren.forEach(child => child.kill());
    await Promise.all(runningChildren.map(child => once(child, 'exit')));
  }

  private getLogPath(name: string) {
    return path.join(this.logDirectory, `${name}.log`);
  }

  private buildError(name: string, problem: string) {
    return new Error(
      `${name} ${problem}:\n${readFileSync(this.getLogPath(name), 'utf8')}`,
    );
  }
}
