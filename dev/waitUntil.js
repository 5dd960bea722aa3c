import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue, { description, timeoutMs = 15_000, signal }) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS, null, { signal });
  }
  throw new Error(`timeoutMs=${timeoutMs} elapsed while waiting for ${description}`);
}
