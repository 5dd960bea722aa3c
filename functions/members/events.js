import { memberLimitChangedHandler } from './changeMemberLimit.js';

export const memberEventHandlers = { 'member.limit_changed': memberLimitChangedHandler };
