import { TEXT_LIMITS } from '@vouchline/domain/fields';

/** Translates `errors.<reason>` from the namespace of `t`, then from the shared namespace. */
export function getErrorMessage(t, reason, values) {
  return t([`errors.${reason}`, 'errors.unknown'], { replace: { ...TEXT_LIMITS, ...values } });
}
