import { LOOPBACK_HOST, PORTS, SIMULATOR_URL } from './environment.js';
import { DEMO_LOGIN, NEW_LOGIN } from './seed/logins.js';
import { LOG_DIRECTORY } from './service.js';

function formatPhoneInstructions(host) {
  if (host === LOOPBACK_HOST) return 'stop this and run: npm run dev -- --lan';
  return `open exp://${host}:${PORTS.expo} in Expo Go, on the same network`;
}

export function formatInstructions(host) {
  return `
Vouchline is running. Ctrl-C stops everything.

  On a phone       ${formatPhoneInstructions(host)}
  Browser preview  http://${host}:${PORTS.expo}
  Simulator        ${SIMULATOR_URL}  (sign-in codes, applicants, tasks, payments)
  Logs             ${LOG_DIRECTORY}/

  Demo cluster     ${DEMO_LOGIN.email} or ${DEMO_LOGIN.phone}, password ${DEMO_LOGIN.password}
  New account      ${NEW_LOGIN.email} or ${NEW_LOGIN.phone}, password ${NEW_LOGIN.password}
`;
}
