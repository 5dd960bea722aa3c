export const taskEventHandlers = {};
