import { useServices } from './useServices';

export function useSignOut() {
  return useServices().auth.signOut;
}
