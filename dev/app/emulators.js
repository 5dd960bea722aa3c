import Constants from 'expo-constants';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { createFirebaseClients } from '../../src/services/firebase';
import { PORTS, PROJECT_ID, REGION } from '../environment';

const isPreview = Platform.OS === 'web';

/** The emulators run on the machine that served the bundle. */
const EMULATOR_HOST = isPreview
  ? window.location.hostname
  : Constants.expoConfig.hostUri.split(':')[0];

export function connectToEmulators() {
  const clients = createFirebaseClients({
    options: { projectId: PROJECT_ID, apiKey: 'emulator' },
    region: REGION,
    persistence: isPreview ? browserLocalPersistence : undefined,
  });
  connectAuthEmulator(clients.auth, `http://${EMULATOR_HOST}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, EMULATOR_HOST, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, EMULATOR_HOST, PORTS.functions);
  return clients;
}
