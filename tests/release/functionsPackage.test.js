import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const INSTALL_TIMEOUT_MS = 600_000;
const LIST_EXPORTS = "console.log(JSON.stringify(Object.keys(await import('./index.js'))))";

const runCommand = promisify(execFile);

let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'vouchline-functions-'));
  const isDeployed = (source) => !/node_modules|\.local$/.test(source);
  await cp('functions', directory, { recursive: true, filter: isDeployed });
  await runCommand('npm', ['install', '--omit=dev'], { cwd: directory });
}, INSTALL_TIMEOUT_MS);

afterAll(() => rm(directory, { recursive: true, force: true }));

test('functions/ installs and loads without the rest of the repository', async () => {
  const { stdout } = await runCommand(
    process.execPath,
    ['--input-type=module', '--eval', LIST_EXPORTS],
    {
      cwd: directory,
      env: { GCLOUD_PROJECT: 'demo-release-check', METADATA_SERVER_DETECTION: 'none' },
    },
  );

  expect(JSON.parse(stdout)).toEqual(
    expect.arrayContaining(['approveRequest', 'receivePlatformEvent']),
  );
});
