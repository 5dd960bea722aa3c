import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { usePreferenceStore } from '../../src/stores/preferenceStore';
import { connectToEmulators } from './emulators';
import { previewServices } from './preview';
import { push } from './push';

const services = {
  ...createServices(connectToEmulators()),
  crashReporter: { recordError: (error) => console.error(error) },
  push,
  ...(Platform.OS === 'web' && previewServices),
};

if (Platform.OS === 'web') {
  // Applies a preference that is changed from outside the page, as the screenshot run does.
  window.addEventListener('storage', () => usePreferenceStore.persist.rehydrate());
}

registerRootComponent(function Root() {
  return <App services={services} />;
});
