export const pvString = {};
