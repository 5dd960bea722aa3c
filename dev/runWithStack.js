// Starts the local stack, runs the npm scripts named in the arguments, and stops the stack.
import concurrently from 'concurrently';
import { startStack } from './stack.js';

const shutdown = new AbortController();
process.on('SIGINT', () => shutdown.abort());
process.on('SIGTERM', () => shutdown.abort());

/** Runs npm scripts at the same time; rejects if any of them fails. */
function runScripts(names) {
  const commands = names.map((name) => ({ name, command: `npm run --silent ${name}` }));
  return concurrently(commands, { group: true, raw: names.length === 1 }).result;
}

// Each argument is one step; a step's comma-separated scripts run concurrently.
const steps = process.argv.slice(2).map((argument) => argument.split(','));

let stack;
try {
  stack = await startStack({ signal: shutdown.signal });
  for (const scriptNames of steps) await runScripts(scriptNames);
} catch (error) {
  if (error instanceof Error) console.error(error.message);
  process.exitCode = 1;
} finally {
  await stack?.stop();
}
