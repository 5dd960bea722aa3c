import { fileURLToPath } from 'node:url';
import express from 'express';
import { createCommands } from './commands.js';

const PAGES_DIRECTORY = fileURLToPath(new URL('pages', import.meta.url));

/** Serves the console, the checkout page and `POST /control/<command>`. */
export function createControlRouter(simulator) {
  const router = express.Router();
  router.use(express.static(PAGES_DIRECTORY));
  router.get('/checkout/:transactionId', (request, response) =>
    response.sendFile('checkout.html', { root: PAGES_DIRECTORY }),
  );

  for (const [name, runCommand] of Object.entries(createCommands(simulator))) {
    router.post(`/control/${name}`, express.json(), async ({ body }, response) => {
      // Another site's page can post a form without a preflight request, but not JSON.
      if (!body) return response.status(415).json({ reason: 'json_body_required' });
      try {
        response.json((await runCommand(body)) ?? null);
      } catch (error) {
        response.status(500).json({ reason: error.message });
      }
    });
  }
  return router;
}
