import type { instrumentTransformer as source } from '../en/instrumentTransformer';

export const instrumentTransformer: typeof source = {};
