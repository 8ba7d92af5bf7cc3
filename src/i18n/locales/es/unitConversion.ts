import type { unitConversion as source } from '../en/unitConversion';

export const unitConversion: typeof source = {};
