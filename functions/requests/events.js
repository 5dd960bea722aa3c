import { kycCompletedHandler } from './completeKyc.js';
import { codeRedeemedHandler } from './redeemCode.js';

export const requestEventHandlers = {
  'code.redeemed': codeRedeemedHandler,
  'kyc.completed': kycCompletedHandler,
};
