import { usePreferenceStore } from '../../../src/stores/preferenceStore';
import { resetQueries } from '../../../src/stores/queryStore';
import { useSessionStore } from '../../../src/stores/sessionStore';

export function connectBrowserWindow() {
  // Applies a preference that is changed from outside the page, as the screenshot run does.
  window.addEventListener('storage', () => usePreferenceStore.persist.rehydrate());

  // The emulator keeps evaluating the listeners of a closed page, so a test ends them first.
  window.addEventListener('stoplisteners', resetQueries);

  // A phone has no address bar that would carry one account's screen over to the next.
  useSessionStore.subscribe(({ user }, previous) => {
    if (previous.user && !user) window.history.replaceState(null, '', '/');
  });
}
