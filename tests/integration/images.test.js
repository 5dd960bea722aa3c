import { once } from 'node:events';
import { subMinutes } from 'date-fns';
import express from 'express';
import { LOOPBACK_HOST } from '../../dev/environment.js';
import { callAction } from '../../dev/server.js';
import { getProofImageUrlsAction } from '../../functions/files/getProofImageUrls.js';
import { parsePlatformFilePath } from '../../functions/files/platformFilePath.js';
import { createImageUrl, streamImage } from '../../functions/files/streamImage.js';
import { collections } from '../../functions/lib/collections.js';
import { approveRequestAction } from '../../functions/requests/approveRequest.js';
import { getKycImageUrlsAction } from '../../functions/requests/getKycImageUrls.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createPendingRequest } from './support/members.js';
import { useSimulator } from './support/simulator.js';

const simulator = useSimulator();

let server;
let managerId;

beforeAll(async () => {
  server = express()
    .all('/getImage', streamImage)
    .get('/files/page.html', (request, response) => response.send('<p>text</p>'))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  process.env.FUNCTIONS_BASE_URL = `http://${LOOPBACK_HOST}:${server.address().port}`;
  await configurePlatform();
  managerId = await createFundedManager();
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

async function createKycLinks(now) {
  const { requestId } = await createPendingRequest(managerId, { idImageUrl: '/files/id/a.svg' });
  return { requestId, ...(await callAction(getKycImageUrlsAction, managerId, { requestId }, now)) };
}

async function fetchStatus(url) {
  return (await fetch(url)).status;
}

test('a link streams the image, which is not to be cached or sniffed', async () => {
  const { idImageUrl } = await createKycLinks();

  const response = await fetch(idImageUrl);

  expect(await response.text()).toContain('<svg');
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': expect.stringContaining('image/svg+xml'),
    'cache-control': 'private, no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('a decision invalidates issued links and prevents new ones', async () => {
  const { requestId, idImageUrl } = await createKycLinks();

  await callAction(approveRequestAction, managerId, { requestId });

  expect(await fetchStatus(idImageUrl)).toBe(410);
  await expect(callAction(getKycImageUrlsAction, managerId, { requestId })).rejects.toMatchObject({
    details: { reason: 'request_already_decided' },
  });
});

test('a link expires after five minutes', async () => {
  const { idImageUrl } = await createKycLinks(subMinutes(new Date(), 5));

  expect(await fetchStatus(idImageUrl)).toBe(403);
});

test("refuses a link with another link's signature", async () => {
  const { idImageUrl, selfieUrl } = await createKycLinks();
  const url = new URL(idImageUrl);
  url.searchParams.set('signature', new URL(selfieUrl).searchParams.get('signature'));

  expect(await fetchStatus(url)).toBe(403);
});

test('replies 404 when the platform has no such file', async () => {
  expect(await fetchStatus(createImageUrl({ path: '/files/missing.png' }, new Date()))).toBe(404);
});

test('refuses a file that is not an image', async () => {
  // The simulator serves only images, so this server stands in for the platform for one request.
  process.env.PLATFORM_BASE_URL = process.env.FUNCTIONS_BASE_URL;

  const response = await fetch(createImageUrl({ path: '/files/page.html' }, new Date()));
  process.env.PLATFORM_BASE_URL = simulator.url;

  expect(await response.json()).toEqual({ reason: 'file_not_image' });
});

test("reports another manager's request as not found", async () => {
  const { requestId } = await createKycLinks();

  await expect(
    callAction(getKycImageUrlsAction, 'otherManager', { requestId }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

describe('getProofImageUrls', () => {
  const input = { taskId: 'task-1' };

  beforeAll(() => {
    const proofUrls = [`${process.env.PLATFORM_BASE_URL}/files/proof/a.svg`, '/payments/1'];
    return collections.tasks.doc(input.taskId).set({ managerId, proofUrls });
  });

  test('links only the proofs that are platform files', async () => {
    const { urls } = await callAction(getProofImageUrlsAction, managerId, input);

    expect(await Promise.all(urls.map(fetchStatus))).toEqual([200]);
  });

  test("reports another manager's task as not found", () =>
    expect(callAction(getProofImageUrlsAction, 'otherManager', input)).rejects.toMatchObject({
      code: 'not-found',
    }));
});

test.each([
  'https://files.example/files/a.png',
  `${process.env.PLATFORM_BASE_URL}@files.example/files/a.png`,
  '//files.example/files/a.png',
  '/files/',
  '/files/../payments/1',
  '/files/%2E%2e/payments/1',
  '/files/.\t./payments/1',
  '/files/a\\b.png',
])('%j is not a platform file path', (url) => {
  expect(parsePlatformFilePath(url)).toBeNull();
});
