import { connectivity } from './connectivity';
import { contact } from './contact';
import { datePicker } from './datePicker';
import { device } from './device';
import { files } from './files';
import { sharing } from './sharing';

function skipHaptic() {}

/** Replacements for the phone services that a browser lacks. */
export const previewServices = {
  appearance: { setColorScheme: () => {} },
  connectivity,
  contact,
  datePicker,
  device,
  files,
  haptics: { signalSuccess: skipHaptic, signalError: skipHaptic, signalSelection: skipHaptic },
  sharing,
};
