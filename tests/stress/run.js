// Usage: node tests/stress/run.js [--seed N] [--operations N] [--workers N]
// Needs the Auth and Firestore emulators.
import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

const ENVIRONMENT_URL = new URL('../integration/support/environment.js', import.meta.url);
const WORKER_URL = new URL('./worker.js', import.meta.url);

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(1_000_000_000)) },
      operations: { type: 'string', default: '10000' },
      workers: { type: 'string', default: '4' },
    },
  });
  const entries = Object.entries(values).map(([name, text]) => {
    if (!/^\d{1,10}$/.test(text) || (name !== 'seed' && Number(text) === 0)) {
      throw new Error(`option ${name}=${text} is not a positive integer`);
    }
    return [name, Number(text)];
  });
  return Object.fromEntries(entries);
}

/** Runs scenarios with consecutive seeds until the run has enough operations or has failed. */
async function runWorker(run) {
  const worker = fork(WORKER_URL, { execArgv: ['--import', ENVIRONMENT_URL.href] });
  worker.on('exit', (exitCode) => {
    if (exitCode !== 0) throw new Error(`worker exited with exitCode=${exitCode}`);
  });
  await once(worker, 'message');

  while (run.log.length < run.operationCount && run.errorMessages.length === 0) {
    worker.send({ seed: run.nextSeed++ });
    const [{ log = [], errorMessage }] = await once(worker, 'message');
    run.log.push(...log);
    if (errorMessage) run.errorMessages.push(errorMessage);
    console.log(`operationCount=${run.log.length}`);
  }
  worker.disconnect();
}

function countSteps(log) {
  const countsByName = {};
  for (const { name, isAccepted, isConcurrent } of log) {
    countsByName[name] ??= { accepted: 0, refused: 0, concurrent: 0 };
    countsByName[name][isAccepted ? 'accepted' : 'refused'] += 1;
    countsByName[name].concurrent += Number(isConcurrent);
  }
  return countsByName;
}

const { seed, operations, workers } = parseOptions();
const run = { nextSeed: seed, operationCount: operations, log: [], errorMessages: [] };
console.log(`seed=${seed}`);
await Promise.all(Array.from({ length: workers }, () => runWorker(run)));

console.table(countSteps(run.log));
for (const message of run.errorMessages) console.error(message);
console.log(
  `seed=${seed} scenarioCount=${run.nextSeed - seed} operationCount=${run.log.length}`,
  `failureCount=${run.errorMessages.length} durationSeconds=${Math.round(process.uptime())}`,
);
process.exitCode = run.errorMessages.length > 0 ? 1 : 0;
