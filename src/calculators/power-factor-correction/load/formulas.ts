// Power-triangle relations for sinusoidal voltage and current (IEEE 1459).

/** PF = P ÷ √(P² + Q²). It holds for energies too, and is a magnitude whatever the sign of Q. */
export function calculatePowerFactor(activePowerKw: number, reactivePowerKvar: number): number {
  return activePowerKw / Math.hypot(activePowerKw, reactivePowerKvar);
}

/** 100 × (1 − (PF1 ÷ PF2)²): at constant P and V, I²R losses vary with 1 ÷ PF². */
export function calculateLossReductionPercent(
  initialPowerFactor: number,
  targetPowerFactor: number,
): number {
  return 100 * (1 - (initialPowerFactor / targetPowerFactor) ** 2);
}
