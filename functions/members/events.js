export const memberEventHandlers = {};
