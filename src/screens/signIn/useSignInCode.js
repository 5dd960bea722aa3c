import { useRef } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { useMutation } from '../../hooks/useMutation';
import { useServices } from '../../hooks/useServices';

/** `run` takes a recipient, `{ channel, address }`. */
export function useCodeRequest() {
  const { callFunction } = useServices();
  const language = useLanguage();
  return useMutation((recipient) => callFunction('requestCode', { ...recipient, language }));
}

/** `run(code)` exchanges the code for a token and passes the token to `authenticate`. */
export function useCodeVerification(recipient, authenticate) {
  const { callFunction } = useServices();
  const lastExchange = useRef(null);

  return useMutation(async (code) => {
    // A code works once, so a retry after a failed `authenticate` reuses its token.
    if (lastExchange.current?.code !== code) {
      const { token } = await callFunction('verifyCode', { ...recipient, code });
      lastExchange.current = { code, token };
    }
    await authenticate(lastExchange.current.token);
  });
}
