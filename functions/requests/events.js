export const requestEventHandlers = {};
