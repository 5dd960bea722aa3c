// Firebase reports `invalid_credential` with email enumeration protection, and the others without.
const CREDENTIAL_MISMATCH_REASONS = ['invalid_credential', 'user_not_found', 'wrong_password'];

export function isCredentialMismatch(error) {
  return CREDENTIAL_MISMATCH_REASONS.includes(error?.reason);
}
