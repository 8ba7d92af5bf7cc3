export const batteryPcs = {};
