import type { batteryPcs as source } from '../en/batteryPcs';

export const batteryPcs: typeof source = {};
