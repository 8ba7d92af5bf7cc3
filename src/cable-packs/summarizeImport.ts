import { describeConductor } from '@/calculators/core/conductor';

import type { ConductorValues } from './cablePack';
import { assessResistance } from './resistancePlausibility';

/** What the user should know about rows that were valid enough to import. */
export function summarizeImport(conductors: readonly ConductorValues[]) {
  return {
    withoutAmpacityCount: conductors.filter((row) => row.ampacityA === null).length,
    withoutReactanceCount: conductors.filter((row) => row.reactanceOhmPerKm === null).length,
    resistanceNotes: conductors.flatMap((conductor, index) => {
      const note = assessResistance(conductor, 'ohmPerKm');
      if (!note) return [];
      return { rowNumber: index + 1, subject: describeConductor(conductor), message: note.message };
    }),
  };
}
