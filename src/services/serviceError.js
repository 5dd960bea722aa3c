const REASONS_BY_CODE = {
  'auth/network-request-failed': 'network_failed',
  'auth/too-many-requests': 'rate_limited',
  'functions/deadline-exceeded': 'timeout',
  // The SDK reports a network failure as `internal`.
  'functions/internal': 'network_failed',
  'functions/unauthenticated': 'session_revoked',
  'functions/unavailable': 'network_failed',
};

/** `reason` is a snake_case code that the app branches on and translates as `errors.<reason>`. */
export class ServiceError extends Error {
  constructor(reason, { details = {}, cause } = {}) {
    super(`service call failed with reason=${reason}`, { cause });
    this.reason = reason;
    this.details = details;
  }
}

/** Without a server reason, the SDK's code is used: `auth/weak-password` is `weak_password`. */
export function toServiceError(error) {
  if (error instanceof ServiceError) return error;

  const code = String(error.code ?? 'unknown');
  const reason =
    error.details?.reason ?? REASONS_BY_CODE[code] ?? code.split('/').pop().replaceAll('-', '_');
  return new ServiceError(reason, { details: error.details ?? {}, cause: error });
}
