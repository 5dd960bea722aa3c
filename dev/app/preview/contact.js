import { openShareSheet } from './shareSheet';

/** A desktop browser has no dialer or SMS app, so the preview shows the URL that a phone opens. */
export const contact = {
  openDialer: async (phone) => openShareSheet(`tel:${phone}`),
  openMessages: async (phone) => openShareSheet(`sms:${phone}`),
};
