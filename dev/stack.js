import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getBindAddress, LOOPBACK_HOST, PROJECT_ID } from './environment.js';
import { writeEnvironmentFiles } from './environmentFiles.js';
import { assertPrerequisites } from './prerequisites.js';
import { ROOT_DIRECTORY, spawnService } from './service.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const EMULATOR_CONFIG_FILE = 'firebase.local';

const STACK_PORT_NAMES = [...EMULATOR_NAMES, 'simulator', 'smtp'];

/** The Firebase CLI takes the emulators' address only from its configuration file. */
function writeEmulatorConfig(host) {
  const config = JSON.parse(readFileSync(join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'));
  for (const name of EMULATOR_NAMES) config.emulators[name].host = getBindAddress(host);
  writeFileSync(join(ROOT_DIRECTORY, EMULATOR_CONFIG_FILE), JSON.stringify(config));
}

function spawnEmulators() {
  return spawnService('emulators', 'firebase', [
    'emulators:start',
    `--only=${EMULATOR_NAMES.join(',')}`,
    `--project=${PROJECT_ID}`,
    `--config=${EMULATOR_CONFIG_FILE}`,
  ]);
}

/**
 * Starts the emulators and the platform simulator with no data but the platform's config.
 *
 * `host` is the address at which the app reaches them. They outlive this process unless `stop` is
 * called, so abort `signal` on SIGINT: that cancels the start and stops what has started.
 * `waitForExit` resolves with an error that names the first service to exit.
 */
export async function startStack({ host = LOOPBACK_HOST, signal } = {}) {
  await assertPrerequisites(STACK_PORT_NAMES);
  writeEnvironmentFiles(host);
  writeEmulatorConfig(host);

  const services = [];
  const stop = () => Promise.all(services.map((service) => service.stop()));
  try {
    services.push(spawnEmulators());
    await services.at(-1).waitForOutput('All emulators ready', signal);
    services.push(spawnService('simulator', process.execPath, ['dev/platform-simulator/main.js']));
    await services.at(-1).waitForOutput('listening', signal);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    stop,
    waitForExit: () => Promise.race(services.map(({ waitForExit }) => waitForExit())),
  };
}
