export const bondEventHandlers = {};
