// Runs in a process of its own, with its own project, because the scheduled jobs are global.
import { configurePlatform } from '../integration/support/managers.js';
import { startTestSimulator } from '../integration/support/simulator.js';
import { runScenario } from './runScenario.js';

const SCENARIO_SIZE = { batchCount: 150, concurrentPercent: 10 };

const simulator = await startTestSimulator();

async function clearProject() {
  const projectId = process.env.GCLOUD_PROJECT;
  const projectUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  const response = await fetch(`${projectUrl}/databases/(default)/documents`, { method: 'DELETE' });
  if (!response.ok) throw new Error(`clearing projectId=${projectId} status=${response.status}`);
}

async function runIsolatedScenario(seed) {
  try {
    await configurePlatform();
    return await runScenario({ simulator, seed, ...SCENARIO_SIZE });
  } finally {
    await clearProject();
  }
}

process.on('message', ({ seed }) =>
  runIsolatedScenario(seed).then(
    (log) => process.send({ log }),
    (error) => process.send({ errorMessage: error.message }),
  ),
);
process.on('disconnect', () => process.exit());
process.send({});
