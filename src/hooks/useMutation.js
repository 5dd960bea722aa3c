import { useRef, useState } from 'react';
import { createUuid } from '../services/identifiers';
import { ServiceError, toServiceError } from '../services/serviceError';
import { useServices } from './useServices';

export const MUTATION_TIMEOUT_MS = 15_000;

/** After these failures the outcome is unknown, and the same call can safely be sent again. */
const RETRYABLE_REASONS = ['timeout', 'network_failed', 'platform_unavailable'];

const IDLE_STATE = { isPending: false, error: null };

function rejectAfterTimeout(promise) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new ServiceError('timeout')), MUTATION_TIMEOUT_MS);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/**
 * Runs `mutate` one call at a time, with a timeout. `run(input)` never rejects: it resolves to
 * `{ isSuccess, result, error }`, and `error` is also kept for display.
 */
export function useMutation(mutate) {
  const { auth, haptics } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const isRunning = useRef(false);

  async function run(input) {
    if (isRunning.current) return { isSuccess: false };
    isRunning.current = true;
    setState({ isPending: true, error: null });
    try {
      const result = await rejectAfterTimeout(mutate(input));
      setState(IDLE_STATE);
      return { isSuccess: true, result };
    } catch (cause) {
      const error = toServiceError(cause);
      setState({ isPending: false, error });
      haptics.signalError();
      if (error.reason === 'session_revoked') auth.signOut();
      return { isSuccess: false, error };
    } finally {
      isRunning.current = false;
    }
  }

  const canRetry = RETRYABLE_REASONS.includes(state.error?.reason);
  return { ...state, canRetry, run, reset: () => setState(IDLE_STATE) };
}

/** A mutation of the callable `name`. A retry with the same input keeps its idempotency key. */
export function useCallable(name) {
  const { callFunction } = useServices();
  const unsettledCall = useRef(null);

  const mutation = useMutation((input = {}) => {
    const inputKey = JSON.stringify(input);
    if (unsettledCall.current?.inputKey !== inputKey) {
      unsettledCall.current = { inputKey, idempotencyKey: createUuid() };
    }
    return callFunction(name, { ...input, idempotencyKey: unsettledCall.current.idempotencyKey });
  });

  // A key is spent once its call has stored something: a success, or a payment that has failed.
  async function run(input) {
    const outcome = await mutation.run(input);
    if (outcome.isSuccess || outcome.error?.details.transactionId) unsettledCall.current = null;
    return outcome;
  }

  return { ...mutation, run };
}
