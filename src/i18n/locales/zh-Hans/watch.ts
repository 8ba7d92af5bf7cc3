import type { watch as source } from '../en/watch';

export const watch: typeof source = {};
