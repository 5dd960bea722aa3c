import { runScenario } from '../stress/runScenario.js';
import { configurePlatform } from './support/managers.js';
import { useSimulator } from './support/simulator.js';

const SEEDS = [1, 2];
const TIMEOUT_MS = 180_000;

const simulator = useSimulator();

beforeAll(() => configurePlatform());

test(
  'the server matches the model, and the audit is clean, after each step of random scenarios',
  async () => {
    const log = [];
    for (const seed of SEEDS) {
      log.push(...(await runScenario({ simulator, seed, batchCount: 120, concurrentPercent: 0 })));
    }

    // The seeds must keep reaching the rare paths when the weights of the operations change.
    const acceptedNames = log.filter(({ isAccepted }) => isAccepted).map(({ name }) => name);
    expect(acceptedNames).toEqual(
      expect.arrayContaining(['requestWithdrawal', 'bond.penalized', 'bond.release_approved']),
    );
  },
  TIMEOUT_MS,
);
