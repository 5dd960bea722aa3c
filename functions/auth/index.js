import { createCallable } from '../lib/callable.js';
import { createPublicCallable } from './publicCallable.js';
import { requestCodeAction } from './requestCode.js';
import { revokeSessionsAction } from './revokeSessions.js';
import { verifyCodeAction } from './verifyCode.js';

export const requestCode = createPublicCallable(requestCodeAction);
export const verifyCode = createPublicCallable(verifyCodeAction);
export const revokeSessions = createCallable(revokeSessionsAction);
