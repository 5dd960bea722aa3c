import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './src/App';
import { createCrashReporter } from './src/services/crashReporter';
import { createServices } from './src/services/createServices';
import { createFirebaseClients } from './src/services/firebase';
import { push } from './src/services/push';

const services = {
  ...createServices(createFirebaseClients(Constants.expoConfig.extra.firebase)),
  crashReporter: createCrashReporter(),
  push,
};

registerRootComponent(function Root() {
  return <App services={services} />;
});
