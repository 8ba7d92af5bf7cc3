export const unitConversion = {};
