import type { cables as source } from '../en/cables';

export const cables: typeof source = {};
