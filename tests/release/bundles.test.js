import { readFile } from 'node:fs/promises';
import { PROJECT_ID } from '../../dev/environment.js';
import { DEMO_LOGIN } from '../../dev/seed/logins.js';
import { runExpo } from './expo.js';

const EXPORT_TIMEOUT_MS = 900_000;

async function readBundlePath(platform) {
  const { fileMetadata } = JSON.parse(await readFile('dist/metadata.json', 'utf8'));
  return `dist/${fileMetadata[platform].bundle}`;
}

// Hermes bytecode cannot be compiled on Arm Linux, and plain JavaScript can be searched.
beforeAll(() => runExpo(['export', '--no-bytecode', '--source-maps']), EXPORT_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('contains the app and no module from dev/ or tests/', async () => {
    const { sources } = JSON.parse(await readFile(`${await readBundlePath(platform)}.map`, 'utf8'));

    expect(sources).toContain('/src/App.js');
    expect(sources.filter((source) => /^\/(dev|tests)\/|__tests__/.test(source))).toEqual([]);
  });

  test('contains no test login and no emulator project', async () => {
    const bundle = await readFile(await readBundlePath(platform), 'utf8');
    const devValues = [DEMO_LOGIN.email, DEMO_LOGIN.password, DEMO_LOGIN.phone, PROJECT_ID];

    expect(devValues.filter((value) => bundle.includes(value))).toEqual([]);
  });
});
