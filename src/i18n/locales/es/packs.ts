import type { packs as source } from '../en/packs';

export const packs: typeof source = {};
