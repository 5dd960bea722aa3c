import { appearance } from './appearance';
import { createAuthService } from './auth';
import { checkout } from './checkout';
import { connectivity } from './connectivity';
import { contact } from './contact';
import { createDatabaseService } from './database';
import { datePicker } from './datePicker';
import { device } from './device';
import { files } from './files';
import { createFunctionCaller } from './functions';
import { haptics } from './haptics';
import { sharing } from './sharing';

/** Returns every service but `push` and `crashReporter`, which need a native build. */
export function createServices({ auth, firestore, functions }) {
  return {
    auth: createAuthService(auth),
    database: createDatabaseService(firestore),
    callFunction: createFunctionCaller({ auth, functions }),
    appearance,
    checkout,
    connectivity,
    contact,
    datePicker,
    device,
    files,
    haptics,
    sharing,
  };
}
