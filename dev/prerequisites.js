import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST, PORTS } from './environment.js';

const MIN_NODE_VERSION = '20.19';
const MIN_JAVA_VERSION = 17;

function findNodeProblem() {
  const { node: version } = process.versions;
  if (version.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) >= 0) return null;
  return `Node ${MIN_NODE_VERSION} or later is required; this is ${version}.`;
}

function findJavaProblem() {
  const { stderr } = spawnSync('java', ['-version'], { encoding: 'utf8' });
  if (Number(stderr?.match(/version "(\d+)/)?.[1]) >= MIN_JAVA_VERSION) return null;
  return `Java ${MIN_JAVA_VERSION} or later is required on PATH for the Firestore emulator.`;
}

function findFirebaseProblem() {
  if (spawnSync('firebase', ['--version']).status === 0) return null;
  return 'The Firebase CLI is required on PATH: npm install --global firebase-tools';
}

async function findPortProblem(serviceName) {
  const server = createServer().listen(PORTS[serviceName], LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    return `Port ${PORTS[serviceName]} (${serviceName}) is not free (${error.code}). Stop the process that uses it.`;
  }
  await once(server.close(), 'close');
  return null;
}

/** Throws an error with one line for each missing program and each busy port of `serviceNames`. */
export async function assertPrerequisites(serviceNames) {
  const problems = [
    findNodeProblem(),
    findJavaProblem(),
    findFirebaseProblem(),
    ...(await Promise.all(serviceNames.map(findPortProblem))),
  ].filter(Boolean);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
