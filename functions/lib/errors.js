import { HttpsError } from 'firebase-functions/https';

function formatValues(values) {
  return Object.entries(values).map(([name, value]) => `${name}=${value}`);
}

/** A business rule is violated. The app and the platform branch on the snake_case `reason`. */
export class PreconditionError extends HttpsError {
  constructor(reason, values = {}) {
    super('failed-precondition', [reason, ...formatValues(values)].join(' '), {
      ...values,
      reason,
    });
  }
}

/** The document is missing or belongs to another manager; the reply does not say which. */
export class NotFoundError extends HttpsError {
  constructor(path) {
    super('not-found', `document path=${path} does not exist`, { reason: 'not_found' });
  }
}

export class InvalidArgumentError extends HttpsError {
  constructor(field, reason) {
    super('invalid-argument', `field=${field} is invalid: ${reason}`, { field, reason });
  }
}

/** Returns the parsed input, or throws an InvalidArgumentError that names the first bad field. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;

  const [issue] = error.issues;
  throw new InvalidArgumentError(issue.path.join('.') || 'body', issue.message);
}
