import { CHECKOUT_RETURN_URL } from '@vouchline/domain/bonds';
import { getLatestLink, LINK_PREFIX } from '../services/links';

const SCREEN_PATHS = {
  Tabs: {
    screens: {
      Home: '',
      Live: 'live',
      Members: 'members',
      Requests: 'requests',
      Wallet: 'wallet',
    },
  },
  Activity: 'activity',
  BondRelease: 'bond/release',
  BondSetup: 'bond/setup',
  Codes: 'codes',
  DeleteAccount: 'settings/delete-account',
  Devices: 'settings/devices',
  Earnings: 'earnings',
  MemberDetail: 'members/:memberId',
  NotificationSettings: 'settings/notifications',
  PayoutAccount: 'wallet/payout-account',
  Privacy: 'settings/privacy',
  Profile: 'settings/profile',
  Reliability: 'reliability',
  Reports: 'reports',
  RequestDetail: 'requests/:requestId',
  Settings: 'settings',
  TaskDetail: 'tasks/:taskId',
  TopUp: { path: 'bond/top-up', parse: { amount: Number } },
  Transaction: 'transactions/:transactionId',
  Withdraw: 'wallet/withdraw',
};

/** `vouchline://requests/<id>` opens a request, with `initialRouteName` underneath it. */
export function createLinking(initialRouteName) {
  return {
    prefixes: [LINK_PREFIX],
    getInitialURL: getLatestLink,
    // The checkout's return URL only closes the browser; the payment's result comes from the server.
    filter: (url) => !url.startsWith(CHECKOUT_RETURN_URL),
    config: { initialRouteName, screens: SCREEN_PATHS },
  };
}
