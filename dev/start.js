import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { LOOPBACK_HOST, PORTS } from './environment.js';
import { formatInstructions } from './instructions.js';
import { sendCommand } from './platform-simulator/controlClient.js';
import { assertPrerequisites } from './prerequisites.js';
import { DEMO_LOGIN } from './seed/logins.js';
import { ROOT_DIRECTORY } from './service.js';
import { startStack } from './stack.js';
import { waitUntil } from './waitUntil.js';

const TRAFFIC_INTERVAL_MS = 12_000;
const JOB_INTERVAL_MS = 30_000;
const EXPO_TIMEOUT_MS = 120_000;
const EXPO_BANNER_DELAY_MS = 2000;

const shutdown = new AbortController();
const { signal } = shutdown;

function getHost() {
  const options = { lan: { type: 'boolean' }, host: { type: 'string' } };
  const { lan, host } = parseArgs({ options }).values;
  if (host || !lan) return host ?? LOOPBACK_HOST;

  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--lan found no IPv4 address. Connect to a network.');
  return lanAddress.address;
}

/** Runs a Node script in the foreground until it exits or the shutdown begins. */
async function runScript(name, args, options) {
  const child = spawn(process.execPath, args, { stdio: 'inherit', signal, ...options });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`script=${name} ended with exitCode=${exitCode}`);
}

function runExpo(host) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return runScript('expo', [cliPath, 'start', hostFlag, `--port=${PORTS.expo}`], {
    cwd: join(ROOT_DIRECTORY, 'dev/app'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
}

async function repeatCommand(name, input, intervalMs) {
  while (true) {
    await sleep(intervalMs, null, { signal });
    await sendCommand(name, input).catch((error) => console.warn(error.message));
  }
}

async function runDemo(host) {
  const isExpoReady = () => fetch(`http://${host}:${PORTS.expo}/status`).catch(() => null);
  await waitUntil(isExpoReady, { description: 'Expo', timeoutMs: EXPO_TIMEOUT_MS, signal });
  // Expo prints its QR code after it starts to listen, which would scroll the instructions away.
  await sleep(EXPO_BANNER_DELAY_MS, null, { signal });
  console.log(formatInstructions(host));

  await Promise.all([
    repeatCommand('advanceTaskTraffic', { managerId: DEMO_LOGIN.managerId }, TRAFFIC_INTERVAL_MS),
    repeatCommand('runScheduledJobs', {}, JOB_INTERVAL_MS),
  ]);
}

async function runDevelopmentStack() {
  const host = getHost();
  await assertPrerequisites(Object.keys(PORTS));

  console.log('Starting the emulators and the platform simulator…');
  const stack = await startStack({ host, signal });
  try {
    console.log('Seeding the demo cluster…');
    await runScript('seed', [join(ROOT_DIRECTORY, 'dev/seed/main.js')]);
    const exitError = await Promise.race([runExpo(host), runDemo(host), stack.waitForExit()]);
    if (exitError) throw exitError;
  } finally {
    console.log('Stopping…');
    await stack.stop();
  }
}

for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => shutdown.abort());
}

try {
  await runDevelopmentStack();
} catch (error) {
  if (!signal.aborted) {
    console.error(error.message);
    process.exitCode = 1;
  }
} finally {
  shutdown.abort();
}
