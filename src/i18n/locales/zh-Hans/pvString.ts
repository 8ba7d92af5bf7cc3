import type { pvString as source } from '../en/pvString';

export const pvString: typeof source = {};
