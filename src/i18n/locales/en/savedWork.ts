export const savedWork = {};
