// Drives the running simulator from another process. docs/development.md lists the commands.
import { SIMULATOR_URL } from '../environment.js';
import { waitUntil } from '../waitUntil.js';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

/** Returns the command's result. An event that the server refuses is a result, not an error. */
export async function sendCommand(name, input = {}) {
  const response = await fetch(`${SIMULATOR_URL}/control/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
  if (response.ok) return response.json();
  throw new Error(`command=${name} failed, status=${response.status}: ${await response.text()}`);
}

/** Returns the newest code that `to` (an email or E.164 number) receives from `since` on. */
export async function waitForSignInCode(to, since = new Date(0)) {
  async function findMessage() {
    const messages = await sendCommand('listMessages', { to });
    return messages.findLast(({ receivedAt }) => new Date(receivedAt) >= since);
  }
  const { text } = await waitUntil(findMessage, { description: `a message to=${to}` });
  return text.match(SIGN_IN_CODE_PATTERN)[0];
}
