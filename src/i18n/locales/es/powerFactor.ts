import type { powerFactor as source } from '../en/powerFactor';

export const powerFactor: typeof source = {};
