import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { waitUntil } from './waitUntil.js';

const START_TIMEOUT_MS = 180_000;

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');
export const LOG_DIRECTORY = '.emulators';

/**
 * Spawns a background process that logs to `.emulators/<name>.log`. It has its own process group,
 * so it receives one SIGINT from `stop` and none from the terminal: on a second SIGINT the Firebase
 * CLI exits without stopping Java.
 */
export function spawnService(name, command, args) {
  const logPath = join(ROOT_DIRECTORY, LOG_DIRECTORY, `${name}.log`);
  mkdirSync(join(ROOT_DIRECTORY, LOG_DIRECTORY), { recursive: true });
  const logFile = openSync(logPath, 'w');
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    detached: true,
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);

  const exit = once(child, 'exit');
  const createExitError = () => new Error(`service=${name} exited; see ${logPath}`);

  function waitForOutput(text, signal) {
    function hasOutput() {
      if (readFileSync(logPath, 'utf8').includes(text)) return true;
      if (child.exitCode !== null || child.signalCode !== null) throw createExitError();
      return false;
    }
    const description = `service=${name}; see ${logPath}`;
    return waitUntil(hasOutput, { description, timeoutMs: START_TIMEOUT_MS, signal });
  }

  async function stop() {
    if (!child.killed) child.kill('SIGINT');
    await exit;
  }

  return { waitForOutput, waitForExit: () => exit.then(createExitError), stop };
}
