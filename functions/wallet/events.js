import { paymentCompletedHandler } from '../payments/settlePayment.js';

export const walletEventHandlers = { 'payment.completed': paymentCompletedHandler };
