import { useEffect } from 'react';
import { clearLatestLink } from '../services/links';
import { resetQueries } from '../stores/queryStore';
import { useSessionStore } from '../stores/sessionStore';
import { useServices } from './useServices';

export function useUser() {
  return useSessionStore((state) => state.user);
}

export function useManagerId() {
  return useSessionStore((state) => state.user?.uid);
}

function setUser(user) {
  const previousUser = useSessionStore.getState().user;
  const hasSessionEnded = Boolean(previousUser) && previousUser.uid !== user?.uid;
  if (hasSessionEnded) clearLatestLink();
  if (hasSessionEnded || !user) resetQueries();
  useSessionStore.setState({ user });
}

/** Mirrors the signed-in user into the session store, and drops an account's data when it ends. */
export function useSessionObserver() {
  const { auth } = useServices();
  useEffect(() => auth.observeUser(setUser), [auth]);
}
