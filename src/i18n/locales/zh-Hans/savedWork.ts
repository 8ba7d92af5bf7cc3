import type { savedWork as source } from '../en/savedWork';

export const savedWork: typeof source = {};
