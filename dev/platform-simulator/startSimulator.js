import { once } from 'node:events';
import express from 'express';
import { ZodError } from 'zod';
import { getBindAddress, LOOPBACK_HOST } from '../environment.js';
import { createEventReceiver } from './eventReceiver.js';
import { createInbox } from './inbox.js';
import { createPayments } from './payments.js';
import { createPlatformApi } from './platformApi.js';
import { createPushService } from './pushService.js';
import { startSmtpServer } from './smtpServer.js';

function replyToInvalidInput(error, request, response, next) {
  if (!(error instanceof ZodError)) return next(error);

  const [issue] = error.issues;
  response.status(400).json({ field: issue.path.join('.'), reason: issue.message });
}

/**
 * Starts the platform's API, a push service and an SMTP server. State is in memory.
 *
 * `sendEvent(type, data)` delivers an event to the server and returns `{ status, body }`.
 * `createRouter(simulator)` adds routes that need no bearer token. `publicHost` is the address in
 * links that a phone opens.
 */
export async function startSimulator(options) {
  const { publicHost = LOOPBACK_HOST, port = 0, smtpPort = 0, apiToken, sendEvent } = options;
  const app = express();
  const server = app.listen(port, getBindAddress(publicHost));
  await once(server, 'listening');

  const inbox = createInbox();
  const smtpServer = await startSmtpServer({ host: LOOPBACK_HOST, port: smtpPort, inbox });

  async function stop() {
    server.close();
    server.closeAllConnections();
    await smtpServer.stop();
  }

  const simulator = {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    publicUrl: `http://${publicHost}:${server.address().port}`,
    smtpUrl: smtpServer.url,
    inbox,
    push: createPushService(inbox),
    events: createEventReceiver(options.webhookSecret),
    payments: createPayments(sendEvent),
    sendEvent,
    stop,
  };

  app.use('/expo', simulator.push.router);
  if (options.createRouter) app.use(options.createRouter(simulator));
  app.use(createPlatformApi({ ...simulator, apiToken, onPayoutCreated: options.onPayoutCreated }));
  app.use(replyToInvalidInput);
  return simulator;
}
