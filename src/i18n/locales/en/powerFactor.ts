export const powerFactor = {};
