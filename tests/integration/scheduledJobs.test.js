import { JOB_NAMES } from '../../dev/platform-simulator/scheduledJobs.js';
import * as deployedFunctions from '../../functions/index.js';

test('the simulator runs every scheduled job that is deployed', () => {
  const deployedJobNames = Object.keys(deployedFunctions)
    .filter((name) => name.endsWith('Job'))
    .map((name) => name.replace(/Job$/, ''));

  expect(JOB_NAMES.toSorted()).toEqual(deployedJobNames.sort());
});
