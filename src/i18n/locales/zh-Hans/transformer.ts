import type { transformer as source } from '../en/transformer';

export const transformer: typeof source = {};
