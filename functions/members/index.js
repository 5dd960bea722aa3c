import { createCallable } from '../lib/callable.js';
import {
  reinstateMemberAction,
  removeMemberAction,
  suspendMemberAction,
} from './changeMemberStatus.js';

export const suspendMember = createCallable(suspendMemberAction);
export const reinstateMember = createCallable(reinstateMemberAction);
export const removeMember = createCallable(removeMemberAction);
