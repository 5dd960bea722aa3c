import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';

/** Keyed by the result of `getDisplayStatus`. */
export const TASK_APPEARANCES = {
  assigned: { icon: ClipboardList, tone: 'neutral' },
  in_progress: { icon: Route, tone: 'primary' },
  proof_submitted: { icon: Camera, tone: 'success' },
  verified: { icon: Check, tone: 'success' },
  rejected: { icon: X, tone: 'danger' },
  disputed: { icon: X, tone: 'danger' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

/** Returns the task's status, or `disputed` for a rejection after verification. */
export function getDisplayStatus({ status, isDisputed }) {
  return status === 'rejected' && isDisputed ? 'disputed' : status;
}
