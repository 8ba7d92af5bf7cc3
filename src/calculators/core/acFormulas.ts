// Steady-state relations of a sinusoidal single-phase or balanced three-phase circuit
// (IEEE 1459). A three-phase voltage is line to line.

export type PhaseCount = '1' | '3';

function getPhaseFactor(phaseCount: PhaseCount): number {
  return phaseCount === '3' ? Math.sqrt(3) : 1;
}

/** The factor that precedes V in a printed formula: `√3 × ` or nothing. */
export function getPhaseFactorText(phaseCount: PhaseCount): string {
  return phaseCount === '3' ? '√3 × ' : '';
}

/** S = √3 × V × I ÷ 1000, without √3 for a single phase. */
export function calculateApparentPowerKva(
  phaseCount: PhaseCount,
  voltageV: number,
  currentA: number,
): number {
  return (getPhaseFactor(phaseCount) * voltageV * currentA) / 1000;
}

/** I = 1000 × S ÷ (√3 × V), without √3 for a single phase. */
export function calculateCurrentA(
  phaseCount: PhaseCount,
  apparentPowerKva: number,
  voltageV: number,
): number {
  return (1000 * apparentPowerKva) / (getPhaseFactor(phaseCount) * voltageV);
}

/** V = 1000 × S ÷ (√3 × I), without √3 for a single phase. */
export function calculateVoltageV(
  phaseCount: PhaseCount,
  apparentPowerKva: number,
  currentA: number,
): number {
  return (1000 * apparentPowerKva) / (getPhaseFactor(phaseCount) * currentA);
}

/** Q = P × tan(acos PF), positive for a lagging load. */
export function calculateReactivePowerKvar(activePowerKw: number, powerFactor: number): number {
  return activePowerKw * Math.tan(Math.acos(powerFactor));
}
