import { CHECKOUT_RETURN_URL } from '@vouchline/domain/bonds';
import { openAuthSessionAsync } from 'expo-web-browser';

export const checkout = {
  /** Resolves when the page closes. The browser's result does not tell whether it was paid. */
  async openPage(checkoutUrl) {
    // Without an ephemeral session, iOS first asks for consent to "sign in".
    await openAuthSessionAsync(checkoutUrl, CHECKOUT_RETURN_URL, { preferEphemeralSession: true });
  },
};
