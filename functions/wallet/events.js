export const walletEventHandlers = {};
