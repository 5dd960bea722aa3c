import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';

export const LINK_PREFIX = createURL('/');

/** Unlike the launch URL, this includes a link that was opened while the sign-in screen was up. */
export function getLatestLink() {
  return getLinkingURL();
}

export function clearLatestLink() {
  clearInitialURL();
}
