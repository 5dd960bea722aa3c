import { bondPenalizedHandler } from './penalizeBond.js';
import { bondReleaseApprovedHandler } from './releaseBond.js';

export const bondEventHandlers = {
  'bond.penalized': bondPenalizedHandler,
  'bond.release_approved': bondReleaseApprovedHandler,
};
