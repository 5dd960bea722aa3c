import '../loadEnvironment.js';
import { sendEvent } from '../server.js';

/** Returns the body of the server's reply, and throws unless the event is accepted. */
export async function applyEvent(type, data, now) {
  const { status, body } = await sendEvent(type, data, { now });
  if (status === 200) return body;
  throw new Error(`event type=${type} was refused: status=${status} body=${JSON.stringify(body)}`);
}
