export const cables = {};
