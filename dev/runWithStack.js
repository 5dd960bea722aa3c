// Usage: node dev/runWithStack.js <step>... [-- <arguments of the last step>]
// Starts the local stack, runs the steps in order, and stops the stack. A step is an npm script, or
// a comma-separated list of scripts that run concurrently.
import concurrently from 'concurrently';
import { startStack } from './stack.js';

const shutdown = new AbortController();
process.on('SIGINT', () => shutdown.abort());
process.on('SIGTERM', () => shutdown.abort());

function parseSteps(args) {
  const separatorIndex = args.includes('--') ? args.indexOf('--') : args.length;
  return args.slice(0, separatorIndex).map((step, index) => ({
    scriptNames: step.split(','),
    scriptArguments: index === separatorIndex - 1 ? args.slice(separatorIndex + 1) : [],
  }));
}

async function runStep({ scriptNames, scriptArguments }) {
  const commands = scriptNames.map((name) => ({ name, command: `npm run -s ${name} -- {@}` }));
  const options = { additionalArguments: scriptArguments, group: true, raw: commands.length === 1 };
  await concurrently(commands, options).result.catch(() => {
    throw new Error(`step=${scriptNames} failed`);
  });
}

let stack;
try {
  stack = await startStack({ signal: shutdown.signal });
  for (const step of parseSteps(process.argv.slice(2))) {
    shutdown.signal.throwIfAborted();
    await runStep(step);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await stack?.stop();
}
