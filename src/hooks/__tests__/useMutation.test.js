import { act, renderHook } from '@testing-library/react-native';
import { createTestServices, refuseWith } from '../../../tests/screens/services';
import { MUTATION_TIMEOUT_MS, useCallable } from '../useMutation';
import { ServicesContext } from '../useServices';

function renderCallable(implementation) {
  const services = createTestServices({
    collections: {},
    callables: { requestWithdrawal: implementation },
  });
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const { result } = renderHook(() => useCallable('requestWithdrawal'), { wrapper });

  return {
    result,
    services,
    run: (input) => act(() => result.current.run(input)),
    listKeys: () => services.callFunction.mock.calls.map(([, input]) => input.idempotencyKey),
  };
}

function failNetwork() {
  throw Object.assign(new Error('internal'), { code: 'functions/internal' });
}

test('a call without a reply fails as retryable after the timeout', async () => {
  jest.useFakeTimers();
  const { result } = renderCallable(() => new Promise(() => {}));

  await act(async () => {
    result.current.run({ amount: 100 });
    await jest.advanceTimersByTimeAsync(MUTATION_TIMEOUT_MS);
  });

  expect(result.current).toMatchObject({ canRetry: true, error: { reason: 'timeout' } });
});

test('a retry sends the same idempotency key', async () => {
  const { run, listKeys } = renderCallable(failNetwork);

  await run({ amount: 100 });
  await run({ amount: 100 });

  expect(listKeys()[1]).toBe(listKeys()[0]);
});

test('changed input gets a new idempotency key', async () => {
  const { run, listKeys } = renderCallable(failNetwork);

  await run({ amount: 100 });
  await run({ amount: 200 });

  expect(listKeys()[1]).not.toBe(listKeys()[0]);
});

test('a call after a success gets a new idempotency key', async () => {
  const { run, listKeys } = renderCallable(() => ({}));

  await run({ amount: 100 });
  await run({ amount: 100 });

  expect(listKeys()[1]).not.toBe(listKeys()[0]);
});

test('a call after a failed payment gets a new idempotency key', async () => {
  const { run, listKeys } = renderCallable(refuseWith('checkout_failed', { transactionId: 'a1' }));

  await run({ amount: 100 });
  await run({ amount: 100 });

  expect(listKeys()[1]).not.toBe(listKeys()[0]);
});

test('a second call while one is pending is ignored', async () => {
  const { result, services } = renderCallable(() => ({}));

  await act(() => Promise.all([result.current.run({}), result.current.run({})]));

  expect(services.callFunction).toHaveBeenCalledTimes(1);
});

test('a revoked session signs the manager out', async () => {
  const { run, services } = renderCallable(refuseWith('session_revoked'));

  await run({});

  expect(services.auth.signOut).toHaveBeenCalled();
});
