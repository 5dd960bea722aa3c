import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { connectToEmulators } from './emulators';
import { previewServices } from './preview';
import { connectBrowserWindow } from './preview/browserWindow';
import { push } from './push';

const services = {
  ...createServices(connectToEmulators()),
  crashReporter: { recordError: (error) => console.error(error) },
  push,
  ...(Platform.OS === 'web' && previewServices),
};

if (Platform.OS === 'web') connectBrowserWindow();

registerRootComponent(function Root() {
  return <App services={services} />;
});
