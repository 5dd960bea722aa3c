import '../loadEnvironment.js';
import { firestore } from '../../functions/lib/firebase.js';
import { createManager } from './cluster.js';
import { seedDemoCluster } from './demoCluster.js';
import { DEMO_LOGIN, NEW_LOGIN } from './logins.js';

await seedDemoCluster(DEMO_LOGIN);
await createManager(NEW_LOGIN);
await firestore.terminate();
