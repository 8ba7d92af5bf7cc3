import type { ConductorOption } from '@/calculators/core/result';

export function ConductorOptionsCard(_props: { options: ConductorOption[] }) {
  return null;
}
