import { firestore } from '../lib/firebase.js';

/** The platform's token for each manager's payout account, by uid. Server only. */
export const payoutTokens = firestore.collection('payoutTokens');
