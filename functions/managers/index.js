import { createCallable } from '../lib/callable.js';
import { createManagerAction } from './createManager.js';

export const createManager = createCallable(createManagerAction);
