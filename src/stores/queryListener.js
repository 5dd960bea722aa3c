const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

// A healthy listener also emits short-lived `fromCache` snapshots; they are not a disconnection.
const DISCONNECT_DELAY_MS = 1500;

/** Keeps one database listener open, and resubscribes with exponential backoff after an error. */
export function startQueryListener({ database, managerId, descriptor, onData, onFailure }) {
  let unsubscribe;
  let retryTimer;
  let disconnectTimer;
  let failureCount = 0;

  function clearDisconnectTimer() {
    clearTimeout(disconnectTimer);
    disconnectTimer = undefined;
  }

  function handleData(data) {
    failureCount = 0;
    clearDisconnectTimer();
    onData(data);
  }

  function handleDisconnect() {
    disconnectTimer ??= setTimeout(() => onFailure('unavailable'), DISCONNECT_DELAY_MS);
  }

  function handleError(error) {
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    clearDisconnectTimer();
    retryTimer = setTimeout(restart, delayMs);
    onFailure(error.code);
  }

  function stop() {
    unsubscribe?.();
    clearTimeout(retryTimer);
    clearDisconnectTimer();
  }

  function restart() {
    stop();
    unsubscribe = database.subscribe({
      managerId,
      descriptor,
      onData: handleData,
      onDisconnect: handleDisconnect,
      onError: handleError,
    });
  }

  function restartIfFailed() {
    if (failureCount > 0) restart();
  }

  restart();
  return { stop, restartIfFailed };
}
