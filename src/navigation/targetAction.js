import { StackActions } from '@react-navigation/native';

const { popTo, push } = StackActions;

// `push`, because `navigate` would reuse an open screen, with its state, for another record.
const ACTIONS_BY_TARGET_TYPE = {
  code: () => push('Codes'),
  request: (requestId) => push('RequestDetail', { requestId }),
  member: (memberId) => push('MemberDetail', { memberId }),
  task: (taskId) => push('TaskDetail', { taskId }),
  transaction: (transactionId) => push('Transaction', { transactionId }),
  wallet: () => popTo('Tabs', { screen: 'Wallet' }),
  account: () => push('Settings'),
};

/** Returns the navigation action that opens an activity event's `target`, if there is one. */
export function findTargetAction(target) {
  return ACTIONS_BY_TARGET_TYPE[target?.type]?.(target.id);
}
