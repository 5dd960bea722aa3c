import { firestore } from '../../../functions/lib/firebase.js';

afterAll(() => firestore.terminate());
