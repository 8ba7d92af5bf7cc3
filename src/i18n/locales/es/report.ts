import type { report as source } from '../en/report';

export const report: typeof source = {};
