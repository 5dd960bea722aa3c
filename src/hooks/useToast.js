import { useToastStore } from '../stores/toastStore';
import { useServices } from './useServices';

/** Returns `showToast(message, tone)`. A success toast comes with a light haptic. */
export function useToast() {
  const { haptics } = useServices();

  return function showToast(message, tone = 'success') {
    if (tone === 'success') haptics.signalSuccess();
    useToastStore.setState({ toast: { message, tone } });
  };
}
